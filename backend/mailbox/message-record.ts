import { triage } from '@/domain/mail/triage';
import { oneLine } from '@/domain/one-line';
import type { SyncedMessage } from '@/types/message';

import { derivedId } from '../keys';
import type { Mail, Person } from './parse-mail';

/** Records stay small, because the phone keeps a copy of the newest. */
const MOST = {
  text: 10_000,
  automaticText: 2_000,
  snippet: 160,
  line: 300,
  people: 50,
  listed: 20,
};

export type Folder = SyncedMessage['folder'];

export interface Delivery {
  mail: Mail;
  folder: Folder;
  receivedAt: number;
  hasText: boolean;
  isAnswered: boolean;
}

export interface Recipient {
  accountId: string;
  /** Every address of the user's. */
  ownAddresses: string[];
}

/** Never ends on half of a character. */
function clip(text: string, most: number): string {
  return text.slice(0, most).replace(/[\ud800-\udbff]$/, '');
}

function emailsOf(people: Person[]): string[] {
  return people.slice(0, MOST.people).map(({ email }) => email);
}

/** Owes nothing to the UID, so a mailbox that is renumbered keeps its records. */
export function messageIdOf(accountId: string, folder: Folder, headerId: string): string {
  return derivedId(accountId, folder, headerId);
}

export function messageRecord(
  { mail, hasText, ...delivery }: Delivery,
  { accountId, ownAddresses }: Recipient,
  now: number,
): SyncedMessage {
  const isOwn = (email: string): boolean => ownAddresses.includes(email);
  const fromEmail = mail.from?.email ?? '';
  const [to, cc] = [emailsOf(mail.to), emailsOf(mail.cc)];
  const others = [...to, ...cc].filter((email) => !isOwn(email));
  const identity = mail.headerId ?? `${fromEmail} ${delivery.receivedAt} ${mail.subject}`;
  const text = clip(mail.text, mail.automatic ? MOST.automaticText : MOST.text);
  // Mail that names none of the user's addresses and one recipient came through an alias.
  const isToUser = !isOwn(fromEmail) && (to.some(isOwn) || (to.length === 1 && !cc.some(isOwn)));
  const isFromOther = delivery.folder === 'inbox' && fromEmail && !isOwn(fromEmail);

  return {
    id: messageIdOf(accountId, delivery.folder, identity),
    accountId,
    folder: delivery.folder,
    threadId: derivedId(mail.references[0] ?? identity),
    fromEmail,
    fromName: clip(mail.from?.name ?? '', MOST.line),
    to,
    toNames: mail.to.slice(0, MOST.people).map(({ name }) => clip(name, MOST.line)),
    cc,
    replyTo: mail.replyTo,
    people: [...new Set(isFromOther ? [fromEmail, ...others] : others)],
    headerId: mail.headerId,
    references: [
      ...new Set([...mail.references.slice(0, 1), ...mail.references.slice(-MOST.listed)]),
    ],
    subject: clip(mail.subject, MOST.line),
    snippet: clip(oneLine(text), MOST.snippet),
    text,
    textKept: !hasText ? 'none' : text === mail.text ? 'all' : 'start',
    attachmentNames: mail.attachmentNames
      .slice(0, MOST.listed)
      .map((name) => clip(name, MOST.line)),
    automatic: mail.automatic !== null,
    receivedAt: delivery.receivedAt,
    ...triage(
      { ...delivery, subject: mail.subject, text, automatic: mail.automatic, isToUser },
      now,
    ),
  };
}
