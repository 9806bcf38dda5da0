import { resolveDueDate } from '@/domain/due-dates/resolve';
import { foldText } from '@/domain/fold-text';
import { debriefLimits, type Findings } from '@/types/debrief';
import { FACT_CHARACTERS } from '@/types/fact';

import type { DebriefAnswer, DebriefData } from './task';

function bareWords(text: string): string {
  return (foldText(text).match(/[\p{L}\d]+/gu) ?? []).join(' ');
}

function usable<Item extends { text: string }>(
  items: Item[],
  characters: number = debriefLimits.itemCharacters,
): Item[] {
  return items
    .map((item) => ({ ...item, text: item.text.trim().slice(0, characters) }))
    .filter(({ text }) => text !== '')
    .slice(0, debriefLimits.items);
}

/** Keeps of the model's answer what the account bears out. Code resolves the dates and the people. */
export function checkedFindings(
  answer: DebriefAnswer,
  { account, contacts }: DebriefData,
  writtenAt: number,
  zone: string,
): Findings {
  const said = bareWords(account);
  const wasSaid = (words: string): boolean =>
    bareWords(words) !== '' && said.includes(bareWords(words));
  const isListed = (id: string | null): boolean => contacts.some((contact) => contact.id === id);
  const [first, ...others] = contacts.filter(({ attended }) => attended);
  const soleAttendee = first && others.length === 0 ? first.id : null;
  const counterpart = (id: string | null): string | null => (isListed(id) ? id : soleAttendee);

  return {
    notes: usable(answer.notes.map((text) => ({ text }))),
    commitments: usable(answer.commitments.filter(({ quote }) => wasSaid(quote))).map(
      ({ direction, text, quote, contactId, duePhrase }) => ({
        direction,
        text,
        quote: quote.trim().slice(0, debriefLimits.itemCharacters),
        contactId: counterpart(contactId),
        dueAt: duePhrase && wasSaid(duePhrase) ? resolveDueDate(duePhrase, writtenAt, zone) : null,
      }),
    ),
    followUps: usable(
      answer.followUps
        .filter(({ contactId }) => contactId === null || isListed(contactId))
        .map(({ about, contactId }) => ({ text: about, contactId: counterpart(contactId) })),
    ),
    facts: usable(
      answer.facts
        .map(({ statement, subjectContactId, ...rest }) => ({
          text: statement,
          contactId: subjectContactId,
          ...rest,
        }))
        .filter(({ contactId }) => contactId === null || isListed(contactId)),
      FACT_CHARACTERS,
    ),
  };
}
