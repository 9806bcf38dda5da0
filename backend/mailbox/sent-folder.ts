import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { ImapFlow } from 'imapflow';

import { MINUTE } from '@/constants/time';

import { derivedId } from '../keys';
import { logFailure } from '../log';
import type { UserScope } from '../records/user-scope';
import { searchUids, sentFolderPath } from './imap';

/** Longer than a connection may last, so that two never file the same mail. */
const CLAIM_MS = 8 * MINUTE;

/** A sent mail, kept until its copy is in the Sent folder. */
export interface UnfiledMail {
  accountId: string;
  headerId: string;
  raw: Buffer;
  sentAt: number;
}

function unfiledDocument(user: UserScope, { accountId, headerId }: UnfiledMail): DocumentReference {
  return user.privateCollection('unfiledMail').doc(derivedId(accountId, headerId));
}

export function unfiledMailOf(user: UserScope, accountId: string): Query {
  return user.privateCollection('unfiledMail').where('accountId', '==', accountId);
}

/** False while somebody else is filing it. */
export function claimFiling(user: UserScope, mail: UnfiledMail): Promise<boolean> {
  const document = unfiledDocument(user, mail);
  const now = user.server.now();
  return user.transact(async (transaction) => {
    await transaction.require('accounts', mail.accountId);
    if ((await transaction.firestore.get(document)).get('claimedUntil') > now) return false;
    transaction.firestore.set(document, { ...mail, claimedUntil: now + CLAIM_MS });
    return true;
  });
}

/** Appends a claimed mail to Sent, unless it is there already. */
export async function fileClaimed(
  user: UserScope,
  imap: ImapFlow,
  mail: UnfiledMail,
): Promise<void> {
  const path = (await sentFolderPath(imap)) ?? (await imap.mailboxCreate('Sent')).path;
  // Not read-only: the client drops the flags of what it appends to a folder opened that way.
  await imap.mailboxOpen(path);
  const copies = await searchUids(imap, { header: { 'message-id': mail.headerId } });
  if (copies.length === 0) await imap.append(path, mail.raw, ['\\Seen'], new Date(mail.sentAt));
  await user.transact(({ firestore }) => void firestore.delete(unfiledDocument(user, mail)));
}

/** Files what was sent while the IMAP server was away. A full mailbox does not stop the sync. */
export async function fileLeftOvers(
  user: UserScope,
  accountId: string,
  imap: ImapFlow,
): Promise<void> {
  for (const document of (await unfiledMailOf(user, accountId).get()).docs) {
    const mail = document.data() as UnfiledMail;
    if (!(await claimFiling(user, mail))) continue;
    await fileClaimed(user, imap, mail).catch((error: unknown) =>
      logFailure('filing in Sent', error),
    );
  }
}
