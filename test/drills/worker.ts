import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';

import { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { vi } from 'vitest';

export const currentWorker = new AsyncLocalStorage<{ id: string; writes: number; most: number }>();

/** Runs work as one instance, which dies after `most` commits. Returns how many it made. */
export async function asWorker(work: () => Promise<unknown>, most = Infinity) {
  const worker = { id: randomUUID(), writes: 0, most };
  await currentWorker.run(worker, work).catch((error) => {
    if (worker.writes < most) throw error;
  });
  return worker.writes;
}

function countWrite() {
  const worker = currentWorker.getStore();
  if (!worker) return;
  if (worker.writes === worker.most) throw new Error('The worker is dead');
  worker.writes++;
}

/** Counts each way to commit. A dead worker's error handlers cannot write either. */
export function watchCommits() {
  for (const [owner, method] of [
    [WriteBatch.prototype, 'commit'],
    [Firestore.prototype, 'recursiveDelete'],
  ]) {
    const commit = owner[method];
    vi.spyOn(owner, method).mockImplementation(async function (...given) {
      countWrite();
      return commit.apply(this, given);
    });
  }

  const { runTransaction } = Firestore.prototype;
  vi.spyOn(Firestore.prototype, 'runTransaction').mockImplementation(function (work, options) {
    let isCounted = false;
    async function attempt(transaction) {
      const ways = ['create', 'set', 'update', 'delete'].map((way) => vi.spyOn(transaction, way));
      const result = await work(transaction);
      if (!isCounted && ways.some(({ mock }) => mock.calls.length > 0)) {
        countWrite();
        isCounted = true;
      }
      return result;
    }
    return runTransaction.call(this, attempt, options);
  });
}
