import type { SignalItem } from '@/types/signal';

import { foldText } from '../fold-text';
import { groupBy } from '../lists';
import type { Mention } from './compose/facts';

export type ContactNames = [contactId: string, name: string, company: string];

const LEGAL_FORM =
  /[\s,]+(?:ag|gmbh|se|sa|s\.a\.|sas|s[aà]rl|inc|ltd|llc|llp|plc|corp|bv|nv)\.?$/iu;
const LONGEST_NAME_IN_WORDS = 5;
const SHORTEST_FIRM = 3;

function wordsOf(text: string): string[] {
  return text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function keyOf(words: string[]): string {
  return foldText(words.join(' '));
}

/**
 * Finds the contacts whose full name or firm a news item names. A name counts only when it is
 * capitalised, so that a firm called Shell is not found on every beach.
 */
export function mentionFinder(contacts: ContactNames[]): (signal: SignalItem) => Mention[] {
  const names = contacts.flatMap(([contactId, name, company]) => {
    const person = wordsOf(name);
    const firm = keyOf(wordsOf(company.replace(LEGAL_FORM, '')));
    const found: Mention[] = [];
    if (person.length > 1) found.push({ contactId, of: 'person', key: keyOf(person) });
    if (firm.length >= SHORTEST_FIRM) found.push({ contactId, of: 'firm', key: firm });
    return found;
  });
  const byKey = groupBy(names, ({ key }) => key);

  return ({ title, summary }) =>
    [wordsOf(title), wordsOf(summary)].flatMap((words) =>
      words.flatMap((word, start) => {
        if (/^\p{Ll}+$/u.test(word)) return [];
        return words
          .slice(start, start + LONGEST_NAME_IN_WORDS)
          .flatMap((_word, last, run) => byKey.get(keyOf(run.slice(0, last + 1))) ?? []);
      }),
    );
}
