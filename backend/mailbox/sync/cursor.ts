import type { DocumentReference } from 'firebase-admin/firestore';

import type { UserScope } from '../../records/user-scope';
import type { Folder } from '../message-record';

export interface UidRange {
  from: number;
  to: number;
}

export interface FolderCursor {
  /** The server, folder and UIDVALIDITY that the UIDs here belong to. */
  numbering: string;
  nextUid: number;
  /** The UIDs below `nextUid` that are still to be fetched. */
  gaps: UidRange[];
  /** How many were fetched since there was last no gap, for the progress bar. */
  fetched: number;
  /** The record ids of the newest unhandled messages, by UID. */
  watched: Record<string, string>;
}

export type Cursor = Partial<Record<Folder, FolderCursor>>;

export function cursorDocument(user: UserScope, accountId: string): DocumentReference {
  return user.privateCollection('mailCursors').doc(accountId);
}

/** Notes what has arrived as a gap. A renumbered folder is one gap from start to end. */
export function caughtUp(
  stored: FolderCursor | undefined,
  numbering: string,
  nextUid: number,
): FolderCursor {
  const cursor =
    stored?.numbering === numbering
      ? stored
      : { numbering, nextUid: 1, gaps: [], fetched: 0, watched: {} };
  if (nextUid <= cursor.nextUid) return cursor;
  const gaps = [...cursor.gaps, { from: cursor.nextUid, to: nextUid - 1 }];
  return { ...cursor, nextUid, gaps, fetched: gaps.length > 1 ? cursor.fetched : 0 };
}

/** Mail is fetched from the highest UID down, so all that is above `uid` is done. */
export function gapsUpTo(gaps: UidRange[], uid: number): UidRange[] {
  return gaps
    .filter(({ from }) => from <= uid)
    .map(({ from, to }) => ({ from, to: Math.min(to, uid) }));
}

export function uidSetOf(ranges: UidRange[]): string {
  return ranges.map(({ from, to }) => (from === to ? from : `${from}:${to}`)).join();
}

/** Neighbours are joined: some servers match each part of a UID set against the whole folder. */
export function rangesOf(uids: number[]): UidRange[] {
  const ranges: UidRange[] = [];
  for (const uid of [...uids].sort((one, other) => one - other)) {
    const last = ranges.at(-1);
    if (last?.to === uid - 1) last.to = uid;
    else ranges.push({ from: uid, to: uid });
  }
  return ranges;
}
