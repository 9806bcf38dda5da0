import { foldText } from '@/domain/fold-text';
import type { InferredFact } from '@/types/fact';

import { sign } from '../keys';
import type { RecordTransaction } from '../records/transaction';
import type { UserScope } from '../records/user-scope';

/**
 * Recognises a fact when it is inferred again, also in other words. It outlives the fact's
 * deletion, so it holds keyed digests of the words and no text.
 */
export interface Trace {
  topic: InferredFact['topic'];
  words: string[];
}

const TRACES = 'factTraces';
const STEM_LETTERS = 5;
const SHARED_WORDS_TO_MATCH = 0.6;
const FILLERS = new Set(
  `the and for with has have had are was were his her their your our you she they that this from not
   does very also user likes prefers enjoys loves wants
   les des une est sont son ses vous votre vos elle pour avec dans par sur pas que qui aux aime prefere
   der die das den dem ein eine einen einem einer ist sind hat haben und mit fur von bei sie ihr ihre
   sein seine nicht sehr auch mag gern gerne bevorzugt`.split(/\s+/),
);

function wordsOf(text: string): string[] {
  return foldText(text).match(/\p{L}{3,}|\d+/gu) ?? [];
}

export function traceFact(
  user: UserScope,
  { topic, statement }: { topic: Trace['topic']; statement: string },
  subjectName: string,
): Trace {
  const name = wordsOf(subjectName);
  const telling = wordsOf(statement).filter((word) => !FILLERS.has(word) && !name.includes(word));
  const stems = new Set(telling.map((word) => word.replace(/s$/, '').slice(0, STEM_LETTERS)));
  const words = [...(stems.size > 0 ? stems : [foldText(statement)])].map((stem) =>
    sign(user.server.settings, `facts/${user.uid}`, stem).slice(0, 8),
  );
  return { topic, words: words.sort() };
}

export function isSameFact(a: Trace, b: Trace): boolean {
  if (a.topic !== 'other' && b.topic !== 'other') return a.topic === b.topic || sharesAll(a, b);
  return sharedWords(a, b) >= SHARED_WORDS_TO_MATCH * Math.min(a.words.length, b.words.length);
}

function sharedWords(a: Trace, b: Trace): number {
  return a.words.filter((word) => b.words.includes(word)).length;
}

function sharesAll(a: Trace, b: Trace): boolean {
  return sharedWords(a, b) === Math.max(a.words.length, b.words.length);
}

type StoredTrace = Trace & { id: string };

/** The traces of every fact that was ever stored on a contact or, under their own id, the user. */
export async function readTraces(
  transaction: RecordTransaction,
  subjectId: string,
): Promise<StoredTrace[]> {
  const document = transaction.privateCollection(TRACES).doc(subjectId);
  return ((await transaction.firestore.get(document)).get('traces') ?? []) as StoredTrace[];
}

export function putTraces(
  transaction: RecordTransaction,
  subjectId: string,
  traces: StoredTrace[],
): void {
  transaction.firestore.set(transaction.privateCollection(TRACES).doc(subjectId), { traces });
}
