const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Runs work for one key one after another on this instance. Transactions keep it correct across
 * instances; this only spares them from fighting over one document's lock.
 */
export async function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  lastInLine.set(key, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(key) === turn) lastInLine.delete(key);
  }
}
