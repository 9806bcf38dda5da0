import type { ImapFlow } from 'imapflow';

import { handled, type Triage } from '@/domain/mail/triage';

import type { UserScope } from '../../records/user-scope';
import { searchUids } from '../imap';
import type { FolderCursor } from './cursor';

type Watched = FolderCursor['watched'];

/** Clears what the user answered, archived or deleted in another mail program. Returns the rest. */
export async function clearHandledElsewhere(
  user: UserScope,
  imap: ImapFlow,
  watched: Watched,
): Promise<Watched> {
  const uids = Object.keys(watched).map(Number);
  if (uids.length === 0) return watched;
  const span = `${Math.min(...uids)}:${Math.max(...uids)}`;
  const present = new Set(await searchUids(imap, { uid: span, deleted: false }));
  const answered = new Set(await searchUids(imap, { uid: span, answered: true }));

  const rest: Watched = {};
  const cleared = new Map<string, Triage>();
  for (const [uid, id] of Object.entries(watched)) {
    if (answered.has(Number(uid))) cleared.set(id, handled('replied'));
    else if (present.has(Number(uid))) rest[uid] = id;
    else cleared.set(id, handled('filed'));
  }
  if (cleared.size === 0) return watched;
  await user.transact(async (transaction) => {
    for (const { id, state } of await transaction.getMany('messages', cleared.keys())) {
      if (state !== 'handled') transaction.update('messages', id, { ...cleared.get(id) });
    }
  });
  return rest;
}
