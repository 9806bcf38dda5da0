import { isDeepStrictEqual } from 'node:util';

import { MINUTE } from '@/constants/time';
import type { SyncedMessage } from '@/types/message';

import { markFailed, markSynced } from '../../accounts/status';
import { suggestFromMail } from '../../commitments/from-mail';
import { learnFromMail } from '../../contacts/from-mail';
import { inTurn } from '../../in-turn';
import type { UserScope } from '../../records/user-scope';
import { credentialsOf } from '../credentials';
import { sentFolderPath, withImap } from '../imap';
import { mailAccounts, type MailAccount } from '../mail-account';
import { fileLeftOvers } from '../sent-folder';
import { cursorDocument, type Cursor } from './cursor';
import { FolderSync, type OpenMailbox } from './folder-sync';

const SYNC_EVERY_MS = 10 * MINUTE;

function cursorOf(folders: FolderSync[]): Cursor {
  return Object.fromEntries(folders.map(({ folder, cursor }) => [folder, cursor]));
}

/** Null when nothing is left. */
function progressOf(folders: FolderSync[]): number | null {
  const left = folders.reduce((sum, folder) => sum + folder.left, 0);
  const fetched = folders.reduce((sum, { cursor }) => sum + cursor.fetched, 0);
  return left > 0 ? fetched / (fetched + left) : null;
}

function saveProgress({ user, accountId }: OpenMailbox, folders: FolderSync[]): Promise<void> {
  return user.transact(async (transaction) => {
    await transaction.require('accounts', accountId);
    transaction.firestore.set(cursorDocument(user, accountId), cursorOf(folders));
    const progress = progressOf(folders);
    if (progress !== null) transaction.update('accounts', accountId, { progress });
  });
}

/** The cursor is saved last, so that a sync which stops in between hands the page on again. */
async function handOn(
  mailbox: OpenMailbox,
  messages: SyncedMessage[],
  folders: FolderSync[],
): Promise<void> {
  await learnFromMail(mailbox.user, messages);
  await suggestFromMail(mailbox.user, messages);
  await saveProgress(mailbox, folders);
}

async function syncFolders(mailbox: OpenMailbox, stopAt: number): Promise<number | null> {
  const { user, imap, accountId } = mailbox;
  const stored = ((await cursorDocument(user, accountId).get()).data() ?? {}) as Cursor;
  const sentPath = await sentFolderPath(imap);
  // Sent goes first, so that mail which has its answer is not shown as waiting meanwhile.
  const folders = [
    ...(sentPath ? [await FolderSync.begin(mailbox, 'sent', sentPath, stored.sent)] : []),
    await FolderSync.begin(mailbox, 'inbox', 'INBOX', stored.inbox),
  ];
  if (progressOf(folders) === null && !isDeepStrictEqual(stored, cursorOf(folders)))
    await saveProgress(mailbox, folders);

  // A page is fetched while the one before it is written.
  let writeLast = (): Promise<void> => Promise.resolve();
  do {
    for (const folder of folders.filter(({ left }) => left > 0)) {
      const writing = writeLast();
      const [page] = await Promise.all([folder.fetchPage().finally(() => writing), writing]);
      writeLast = async () => handOn(mailbox, await folder.storePage(page), folders);
    }
  } while (progressOf(folders) !== null && performance.now() < stopAt);
  await writeLast();
  return progressOf(folders);
}

/** True when mail is left to fetch. A failure is written on the account. */
async function syncMailbox(
  user: UserScope,
  account: MailAccount,
  ownAddresses: string[],
  stopAt: number,
): Promise<boolean> {
  const { id: accountId, login } = account;
  try {
    const progress = await withImap(
      user.server,
      await credentialsOf(user, account),
      async (imap) => {
        await fileLeftOvers(user, accountId, imap);
        return syncFolders({ user, imap, accountId, ownAddresses, host: login.imap.host }, stopAt);
      },
    );
    await markSynced(user, accountId, { progress });
    return progress !== null;
  } catch (error) {
    await markFailed(user, accountId, error);
    return false;
  }
}

/** Syncs every mailbox for about `budgetMs` at most, and says when to do so again. */
export async function syncMailboxes(user: UserScope, budgetMs = Infinity): Promise<number | null> {
  const stopAt = performance.now() + budgetMs;
  const accounts = await mailAccounts(user);
  const ownAddresses = [
    user.profile.email.toLowerCase(),
    ...accounts.map(({ address }) => address),
  ];
  const usable = accounts.filter(({ status }) => status !== 'expired');
  if (usable.length === 0) return null;
  const unfinished = await Promise.all(
    usable.map((account) =>
      inTurn(`${user.uid}/mailSync/${account.id}`, () =>
        syncMailbox(user, account, ownAddresses, stopAt),
      ),
    ),
  );
  return user.server.now() + (unfinished.includes(true) ? 0 : SYNC_EVERY_MS);
}
