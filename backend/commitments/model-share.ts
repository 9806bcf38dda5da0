import type { UserScope } from '../records/user-scope';

const MAILS_PER_READING = 5;
/** A first sync must leave most of the day's allowance to the user. */
const READINGS_PER_DAY = 50;

interface Share {
  /** Mails that were synced and have not yet paid for a reading. */
  credit: number;
  date: string;
  readingsThatDay: number;
}

/** Counts newly synced mails, and says how many of those wanted may go to the model. */
export function reserveReadings(user: UserScope, synced: number, wanted: number): Promise<number> {
  const document = user.privateCollection('keeperState').doc('modelShare');
  return user.transact(async ({ firestore }) => {
    const before = (await firestore.get(document)).data() as Share | undefined;
    const date = user.today();
    const credit = (before?.credit ?? 0) + synced;
    const used = before?.date === date ? before.readingsThatDay : 0;
    const granted = Math.min(
      wanted,
      Math.floor(credit / MAILS_PER_READING),
      READINGS_PER_DAY - used,
    );
    const after: Share = {
      credit: credit - granted * MAILS_PER_READING,
      date,
      readingsThatDay: used + granted,
    };
    firestore.set(document, after);
    return granted;
  });
}
