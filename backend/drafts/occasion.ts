import type { Commitment } from '@/types/commitment';
import type { Contact } from '@/types/contact';
import { draftLimits, type Draft, type DraftRequest } from '@/types/draft';
import type { Message, SyncedMessage } from '@/types/message';

import { contactsByEmail } from '../contacts/lookup';
import type { UserScope } from '../records/user-scope';

/** Whom a draft goes to and why. It comes from records alone: the model has no say in it. */
export interface Occasion extends Pick<Draft, 'toName' | 'toEmail' | 'cc' | 'why'> {
  contact: Contact | null;
  /** The mail that the draft answers. */
  parent: Message | null;
}

export function counterpartOf(message: SyncedMessage): { name: string; email: string } {
  return message.folder === 'sent'
    ? { name: message.toNames[0] ?? '', email: message.to[0] ?? '' }
    : { name: message.fromName, email: message.fromEmail };
}

/** The others stay in copy, unless the user got a blind copy, which answering them would reveal. */
function othersOn({ to, cc, people, folder }: Message, toEmail: string): string[] {
  const named = [...new Set([...to, ...cc].map((address) => address.toLowerCase()))];
  const others = named.filter((address) => people.includes(address));
  if (folder === 'inbox' && others.length === named.length) return [];
  return others.filter((address) => address !== toEmail.toLowerCase()).slice(0, draftLimits.cc);
}

async function replyTo(user: UserScope, parent: Message): Promise<Occasion> {
  const { name, email } = counterpartOf(parent);
  const contact = (await contactsByEmail(user, [email])).get(email) ?? null;
  const toEmail = (parent.folder === 'inbox' && parent.replyTo) || email;
  return {
    contact,
    parent,
    toName: contact?.name ?? name,
    toEmail,
    cc: othersOn(parent, toEmail),
    why: {
      kind: parent.folder === 'inbox' ? 'reply' : 'followup',
      about: parent.subject,
      at: parent.receivedAt,
    },
  };
}

function writeTo(contact: Contact | null, why: Draft['why']): Occasion {
  const toEmail = contact?.emails[0] ?? '';
  return { contact, parent: null, toName: contact?.name ?? '', toEmail, cc: [], why };
}

async function chase(user: UserScope, commitment: Commitment): Promise<Occasion> {
  const { contactId, sourceType, sourceId, direction, text, dueAt } = commitment;
  const [contact, mail] = await Promise.all([
    contactId ? user.get('contacts', contactId) : null,
    sourceType === 'mail' && sourceId ? user.get('messages', sourceId) : null,
  ]);
  const why = {
    kind: direction === 'owe' ? 'update' : 'reminder',
    about: text,
    at: dueAt,
  } as const;
  if (mail && (!contact || contact.emails.includes(counterpartOf(mail).email)))
    return { ...(await replyTo(user, mail)), cc: [], why };
  return writeTo(contact, why);
}

export async function occasionOf(
  user: UserScope,
  { source, contactId, about = '' }: DraftRequest,
): Promise<Occasion> {
  if (source.collection === 'messages')
    return replyTo(user, await user.require('messages', source.id));
  if (source.collection === 'commitments')
    return chase(user, await user.require('commitments', source.id));
  const id = source.collection === 'contacts' ? source.id : contactId;
  const contact = id ? await user.require('contacts', id) : null;
  const at = contact?.lastInteractionAt ?? null;
  return writeTo(contact, { kind: about ? 'followup' : 'reconnect', about, at });
}
