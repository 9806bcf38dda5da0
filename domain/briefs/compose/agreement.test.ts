import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY } from '@/constants/time';
import { translatorFor } from '@/locales';
import { anyDay } from '@/test/support/any-day';

import { composeBrief, MOST_CHARACTERS } from '.';
import { localDaysBetween, localTimeOf } from '../../local-time';
import { sentencesOf } from '../transcript';

const NAMED_HOURS = { noon: 12, midi: 12, midnight: 0, minuit: 0, Mitternacht: 0, une: 1, ein: 1 };
const CLOCKS = {
  en: /\b[Aa]t (?<hour>noon|midnight|\d+)(?::(?<minute>\d+))?(?: (?<half>[ap])\.m\.)?/,
  fr: /[Àà] (?<hour>midi|minuit|(?:une|\d+)(?= heure))(?: heures?)?(?: (?<minute>\d+))?/,
  de: /\b[Uu]m (?<hour>Mitternacht|(?:ein|\d+)(?= Uhr))(?: Uhr)?(?: (?<minute>\d+))?/,
};

/** Reads a spoken time back as HH:MM, as a listener would. */
function hearTime(text, locale) {
  const heard = CLOCKS[locale].exec(text);
  if (!heard) return { rest: text };
  const { hour, minute = '0', half } = heard.groups;
  const dial = NAMED_HOURS[hour] ?? Number(hour);
  const hours = half ? (dial % 12) + (half === 'p' ? 12 : 0) : dial;
  return {
    time: `${String(hours).padStart(2, '0')}:${minute.padStart(2, '0')}`,
    rest: text.replace(heard[0], ''),
  };
}

/** The true figure for each sentence that counts, worked out from the records alone. */
function trueCounts({ facts, records }, subjects, locale) {
  const { now, profile } = facts;
  const day = (instant) => localDaysBetween(now, instant, profile.timezone);
  const open = records.commitments.filter(({ status }) => ['open', 'chased'].includes(status));
  const due = (direction, when) =>
    open.filter(
      (one) => one.direction === direction && !one.snoozedUntil && one.dueAt && when(one.dueAt),
    );
  const today = records.meetings.filter(({ startAt }) => day(startAt) === 0);
  const ahead = today.filter(({ startAt }) => startAt >= now);
  const held = today.filter(({ endAt }) => endAt <= now);
  const clashes = (a) => ahead.some((b) => a !== b && a.startAt < b.endAt && b.startAt < a.endAt);
  const unnamed = (items) => items.filter(({ id }) => !subjects.includes(id));
  const counts = {
    'meeting.total': ahead,
    'meeting.rest': unnamed(ahead),
    'meeting.restClash': unnamed(ahead).filter(clashes),
    'promise.overdueTotal': due('owe', (dueAt) => dueAt < now),
    'promise.todayTotal': due('owe', (dueAt) => day(dueAt) === 0),
    'slipped.total': due('owe', (dueAt) => day(dueAt) === 0),
    'promise.tomorrowTotal': due('owe', (dueAt) => day(dueAt) === 1),
    'promise.owedTotal': due('owed', (dueAt) => day(dueAt) <= 0),
    'promise.openTotal': open,
    'world.more': unnamed(records.signals),
    'relations.quietTotal': records.contacts.filter(
      (one) => now - one.lastInteractionAt > 30 * DAY,
    ),
    'relations.newsTotal': records.contacts.filter(({ company }) =>
      records.signals.some(({ summary }) => summary === company),
    ),
    'mail.total': records.messages,
    'draft.total': records.drafts.filter(({ status }) => status !== 'sent'),
    'done.sent': records.drafts.filter(({ status }) => status === 'sent'),
    'done.total': records.commitments.filter(({ status }) => status === 'done'),
    'done.meetings': held,
    'debrief.total': held,
    'tomorrow.total': records.meetings.filter(({ startAt }) => day(startAt) === 1),
  };
  const t = translatorFor(locale);
  return {
    lastStartAt: Math.max(...ahead.map(({ startAt }) => startAt)),
    openings: Object.entries(counts).map(
      ([phrase, { length }]) =>
        t(`brief.say.${phrase}`, { total: length, count: length, time: '§' }).split('§')[0],
    ),
  };
}

function checkCount(text, { lastStartAt, openings }, { locale, timezone }) {
  if (/\d/.test(text))
    expect(
      openings.some((start) => text.startsWith(start)),
      text,
    ).toBe(true);
  const { time } = hearTime(text, locale);
  if (time) expect(time, text).toBe(localTimeOf(lastStartAt, timezone));
}

function checkRecord(text, { collection, id }, { facts, records }) {
  const { locale, timezone } = facts.profile;
  const subject = records[collection].find((one) => one.id === id);
  const people = records.contacts.filter(
    (contact) =>
      [id, subject.contactId, ...(subject.attendeeContactIds ?? [])].includes(contact.id) ||
      contact.name === subject.fromName,
  );
  const theirWords = people.flatMap(({ name, company }) => [...name.split(' '), company]);
  for (const word of text.match(/\b(Ada|Love|Firm)[b-m]+\b/g) ?? [])
    expect(theirWords, text).toContain(word);
  const quoted = subject.title ?? (collection === 'commitments' && subject.text);
  if (quoted) expect(text).toContain(quoted.slice(0, 20));

  const instant =
    subject.startAt ??
    subject.dueAt ??
    subject.receivedAt ??
    subject.lastInteractionAt ??
    subject.lastSyncAt;
  const { time, rest } = hearTime(text, locale);
  if (time) expect(time, text).toBe(localTimeOf(instant, timezone));
  for (const number of rest.match(/\d+/g) ?? []) {
    const unnamedPeople = people.length - (text.match(/\bLove[b-m]+\b/g)?.length ?? 0);
    const days = Math.abs(localDaysBetween(instant, facts.now, timezone));
    expect(Number(number), text).toBe(collection === 'meetings' ? unnamedPeople : days);
  }
}

test('every name, time and count in a brief agrees with the records', { timeout: 180_000 }, () => {
  const property = fc.property(anyDay, (day) => {
    const { sections } = composeBrief(day.facts);
    const sentences = sections.flatMap(sentencesOf);
    // A contact may come up again for another reason: being in the news.
    const subjects = sentences.flatMap(({ sources }) =>
      sources.length === 1 ? sources[0].id : [],
    );
    const counts = trueCounts(day, subjects, day.facts.profile.locale);

    for (const { text, sources } of sentences) {
      expect(text).toMatch(/^[^{}<>@]+$/);
      if (sources.length > 0) checkRecord(text, sources[0], day);
      else checkCount(text, counts, day.facts.profile);
    }
    expect(new Set(subjects).size).toBe(subjects.length);
    expect(sections.map(({ text }) => text).join('').length).toBeLessThanOrEqual(MOST_CHARACTERS);
  });
  fc.assert(property, { seed: 2027, numRuns: 200, endOnFailure: true });
});
