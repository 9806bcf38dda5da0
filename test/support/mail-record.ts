import { messageSchema } from '@/types/message';

/** A received mail from Amira, unless `fields` say otherwise. */
export function mailRecord(id: string, fields = {}) {
  const mail = messageSchema.parse({
    accountId: 'mailbox',
    folder: 'inbox',
    threadId: `thread-${id}`,
    fromEmail: 'amira@example.org',
    fromName: 'A. Haddad',
    to: ['alex@example.com'],
    people: ['amira@example.org'],
    headerId: `<${id}@example.org>`,
    subject: 'Budget 2027',
    receivedAt: Date.parse('2027-01-05T10:00:00+01:00'),
    state: 'arrived',
    ...fields,
  });
  return { id, ...mail };
}
