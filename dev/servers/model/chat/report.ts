import type { Lookup } from '@/backend/chat/look-up';
import type { ChatData } from '@/backend/chat/pillar-answer';
import type { ShownRecord } from '@/backend/chat/shown-records';
import { mostRelevant } from '@/backend/model/relevance';
import type { Locale } from '@/constants/locales';
import { groupBy } from '@/domain/lists';
import { sentencesOf } from '@/domain/promises/sentences';
import { shorten } from '@/domain/shorten';

import { describe } from './describe';
import { say, type Phrase } from './phrases';
import type { Cue, Understanding } from './understand';
import { peopleNamed } from './wishes';

const MOST_LINES = 5;

const askedTypes: [ShownRecord['type'], Cue[]][] = [
  ['commitment', ['commitments', 'overdue', 'owedToUser', 'userOwes']],
  ['draft', ['drafts']],
  ['mail', ['mail']],
  ['meeting', ['meetings']],
];

export interface Report {
  text: string;
  records: ShownRecord[];
}

/** The sentences of a text that bear on the subjects, in their order. */
export function sentencesOn(text: string, subjects: string[], locale: Locale): string {
  const sentences = sentencesOf(text);
  const best = mostRelevant(sentences, String, subjects.join(' '), locale).slice(0, 2);
  return shorten(
    [...new Set(sentences)].filter((sentence) => best.includes(sentence)).join(' '),
    700,
  );
}

export function openingOf(text: string): string {
  return shorten(sentencesOf(text).slice(0, 4).join(' '), 500);
}

/** Words what the tools found: about a person, the record that the chat was opened on, or as lists. */
export function reportOn(data: ChatData, asked: Understanding): Report | null {
  const opened = data.records.find(({ id }) => id === data.about);
  const people = opened?.type === 'contact' ? [opened] : peopleNamed(data, asked);
  if (people.length > 0) return joined(people.map((person) => aboutPerson(person, data, asked)));

  const lists = data.lookups.filter(({ tool }) => tool.startsWith('list_'));
  const searches = data.lookups.filter(({ tool }) => tool === 'search_memory');
  const fruitful = [...lists, ...searches].filter(({ found }) => found.length > 0);
  const passage = sentencesOn(opened?.text ?? '', asked.subjects, asked.locale);
  if (opened && (passage || fruitful.length === 0)) {
    const lines = [
      describe(opened, asked.locale, data.today),
      passage || openingOf(opened.text ?? ''),
    ];
    return { text: lines.join('\n\n').trim(), records: [opened] };
  }

  // What was found for the question's own words outranks a general list.
  const pointed = fruitful.filter(({ input }) => input.query || input.topic);
  const chosen = [pointed, fruitful, lists].find((lookups) => lookups.length > 0);
  if (!chosen) return asked.has('self') ? aboutUser(data, asked.locale) : null;
  return joined(chosen.map((lookup) => aboutLookup(lookup, data, asked.locale)));
}

function joined(reports: Report[]): Report {
  return {
    text: reports.map(({ text }) => text).join('\n\n'),
    records: reports.flatMap(({ records }) => records),
  };
}

function listed(
  heading: string,
  all: ShownRecord[],
  total: number,
  locale: Locale,
  today: string,
): Report {
  const records = all.slice(0, MOST_LINES);
  const lines = records.map((record) => `• ${describe(record, locale, today)}`);
  if (total > records.length) lines.push(say(locale, 'more', total - records.length));
  return { text: [heading, ...lines].join('\n'), records };
}

function recordsOf(ids: string[], { records }: ChatData): ShownRecord[] {
  return ids.flatMap((id) => records.filter((record) => record.id === id));
}

function aboutLookup(
  { tool, input, found, total }: Lookup,
  data: ChatData,
  locale: Locale,
): Report {
  const kind = input.overdueOnly ? 'list_overdue' : input.waitingOnly ? 'list_waiting' : tool;
  if (found.length === 0) return { text: say(locale, `no_${kind}` as Phrase), records: [] };
  return listed(
    say(locale, kind as Phrase),
    recordsOf(found, data),
    total ?? found.length,
    locale,
    data.today,
  );
}

function aboutUser(data: ChatData, locale: Locale): Report {
  const found = data.records.filter(({ type, who }) => type === 'fact' && !who).map(({ id }) => id);
  return aboutLookup({ tool: 'search_memory', input: {}, found }, data, locale);
}

function aboutPerson(person: ShownRecord, data: ChatData, { has, locale }: Understanding): Report {
  // A lookup gives each contact, followed by their history.
  const found =
    data.lookups.find(
      (lookup) => lookup.tool === 'look_up_person' && lookup.found.includes(person.id),
    )?.found ?? [];
  const following = recordsOf(found.slice(found.indexOf(person.id) + 1), data);
  const next = following.findIndex(({ type }) => type === 'contact');
  const unwanted = has('owedToUser') ? 'user owes' : has('userOwes') ? 'owed to user' : null;
  const history = (next < 0 ? following : following.slice(0, next)).filter(
    ({ direction }) => direction !== unwanted,
  );

  const types = askedTypes.filter(([, cues]) => has(...cues)).map(([type]) => type);
  const records =
    types.length > 0
      ? history.filter(({ type }) => types.includes(type))
      : [...groupBy(history, ({ type }) => type).values()].map(([first]) => first);
  const report = listed(
    describe(person, locale, data.today),
    records,
    records.length,
    locale,
    data.today,
  );
  const none =
    types.length > 0 && records.length === 0 ? `\n${say(locale, 'no_search_memory')}` : '';
  return { text: report.text + none, records: [...report.records, person] };
}
