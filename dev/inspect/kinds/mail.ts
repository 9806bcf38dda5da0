import { parseMail } from '@/backend/mailbox/parse-mail';

/** A file that does not open with a header, or with an mbox's first line, is a body on its own. */
const OPENS_WITH_HEADER = /^\uFEFF?(From \S+ |[\w-]+:)/;

export async function inspect(bytes: Buffer): Promise<unknown> {
  const hasHeaders = OPENS_WITH_HEADER.test(bytes.toString('utf8', 0, 200));
  const mail = await parseMail(hasHeaders ? bytes : Buffer.concat([Buffer.from('\r\n'), bytes]));
  return {
    fromEmail: mail.from?.email ?? null,
    subject: mail.subject,
    sentAt: mail.sentAt && new Date(mail.sentAt).toISOString().replace('.000', ''),
    text: mail.text,
    automatic: mail.automatic !== null,
  };
}
