import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { DAY } from '@/constants/time';
import { collectionPath } from '@/domain/records/documents';
import type { Brief } from '@/types/brief';

import type { RecordTransaction } from '../../records/transaction';
import type { UserScope } from '../../records/user-scope';

const CHUNK_BYTES = 256 * 1024;
/** At two briefs a day, this outlasts the 30 that the app lists. */
const AUDIO_KEPT_MS = 16 * DAY;
const PRUNED_AT_ONCE = 20;

/** One recording of one brief. */
export interface Recording {
  uid: string;
  briefId: string;
  audioId: string;
  bytes: number;
}

export function recordingOf({ userId, id, audio }: Brief): Recording | null {
  return audio && { uid: userId, briefId: id, audioId: audio.id, bytes: audio.bytes };
}

function chunksOf(
  db: Firestore,
  { uid, briefId, audioId, bytes }: Recording,
  { start, end } = { start: 0, end: bytes - 1 },
): DocumentReference[] {
  const chunks = db.collection(`${collectionPath(uid, 'briefs')}/${briefId}/briefAudio`);
  const first = Math.floor(start / CHUNK_BYTES);
  return Array.from({ length: Math.floor(end / CHUNK_BYTES) - first + 1 }, (_, index) =>
    chunks.doc(`${audioId}-${first + index}`),
  );
}

export function putAudio(
  user: UserScope,
  { firestore }: RecordTransaction,
  recording: Recording,
  mp3: Buffer,
): void {
  chunksOf(user.server.db, recording).forEach((chunk, index) =>
    firestore.set(chunk, { data: mp3.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
  );
}

export function dropAudio(user: UserScope, { firestore }: RecordTransaction, brief: Brief): void {
  const recording = recordingOf(brief);
  if (recording) for (const chunk of chunksOf(user.server.db, recording)) firestore.delete(chunk);
}

/** Reads only the chunks that hold the range. Null when the recording is gone. */
export async function readAudio(
  db: Firestore,
  recording: Recording,
  range: { start: number; end: number },
): Promise<Buffer | null> {
  const chunks = await db.getAll(...chunksOf(db, recording, range));
  if (chunks.some(({ exists }) => !exists)) return null;
  const offset = range.start % CHUNK_BYTES;
  return Buffer.concat(chunks.map((chunk) => chunk.get('data') as Buffer)).subarray(
    offset,
    offset + range.end - range.start + 1,
  );
}

/** Old briefs keep their text, for Memory Search. */
export function pruneOldAudio(user: UserScope): Promise<void> {
  return user.transact(async (transaction) => {
    const old = await transaction.list('briefs', (all) =>
      all.where('audio.savedAt', '<', user.server.now() - AUDIO_KEPT_MS).limit(PRUNED_AT_ONCE),
    );
    for (const brief of old) {
      dropAudio(user, transaction, brief);
      transaction.update('briefs', brief.id, { audio: null, waveform: [] });
    }
  });
}
