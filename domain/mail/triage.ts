import { DAY } from '@/constants/time';
import type { AutomaticKind, SyncedMessage } from '@/types/message';

import { asksForAnswer } from './requests';

/** Mail this recent has its text synced, and can wait on the user. */
export const TEXT_WINDOW_MS = 30 * DAY;
export const HEADER_WINDOW_MS = 365 * DAY;

export type Triage = Pick<SyncedMessage, 'state' | 'stateReason'>;

export function handled(stateReason: Triage['stateReason']): Triage {
  return { state: 'handled', stateReason };
}

interface Arrival extends Pick<SyncedMessage, 'folder' | 'subject' | 'text' | 'receivedAt'> {
  automatic: AutomaticKind | null;
  /** The mailbox's own \Answered flag. */
  isAnswered: boolean;
  /** The user is among those it is written to, and not just in copy. */
  isToUser: boolean;
}

/** The state of a message on its own, before its thread is looked at. */
export function triage(mail: Arrival, now: number): Triage {
  if (mail.folder === 'sent') return handled(null);
  const isOld = mail.receivedAt < now - TEXT_WINDOW_MS;
  // A bounce needs no answer, but the user should learn that their mail did not arrive.
  if (mail.automatic === 'bounce' && !isOld) return { state: 'arrived', stateReason: 'bounce' };
  if (mail.automatic) return handled(mail.automatic);
  if (mail.isAnswered) return handled('replied');
  if (isOld) return handled('old');
  return { state: mail.isToUser && asksForAnswer(mail) ? 'waiting' : 'arrived', stateReason: null };
}

function comesAfter(later: SyncedMessage, earlier: SyncedMessage): boolean {
  if (earlier.headerId && later.references.includes(earlier.headerId)) return true;
  if (later.headerId && earlier.references.includes(later.headerId)) return false;
  return later.receivedAt > earlier.receivedAt;
}

/** Forwarding it to somebody else is no answer. */
function answers(reply: SyncedMessage, { fromEmail, replyTo }: SyncedMessage): boolean {
  return (
    reply.folder === 'sent' &&
    !reply.automatic &&
    reply.people.some((person) => person === fromEmail || person === replyTo)
  );
}

/**
 * The messages of one thread that its newcomers settle, by id. Two messages that were both known
 * before settle nothing, so what the user moved back stays where they put it.
 */
export function settleThread(
  thread: SyncedMessage[],
  isNew: (message: SyncedMessage) => boolean,
): Map<string, Triage> {
  const settled = new Map<string, Triage>();
  for (const open of thread.filter(({ state, automatic }) => state !== 'handled' && !automatic)) {
    const later = thread.filter(
      (other) => other !== open && (isNew(open) || isNew(other)) && comesAfter(other, open),
    );
    const asksAgain = (other: SyncedMessage): boolean =>
      other.state === 'waiting' && other.fromEmail === open.fromEmail;
    if (later.some((other) => answers(other, open))) settled.set(open.id, handled('replied'));
    else if (open.state === 'waiting' && later.some(asksAgain))
      settled.set(open.id, handled('newerMail'));
  }
  return settled;
}
