import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/constants/time';
import { mentionFinder } from '@/domain/briefs/mentions';
import { rankStories } from '@/domain/briefs/rank-stories';
import { addLocalDays, instantAt } from '@/domain/local-time';

import { counted, factsWith, record } from './brief-facts';

const letters = (index: number) => [...String(index)].map((digit) => 'bcdfghjklm'[+digit]).join('');
const between = (min, max) => fc.integer({ min, max });
const several = (fields, maxLength) => fc.array(fc.record(fields), { maxLength, size: 'max' });
const words = fc.lorem({ maxCount: 30 });
const who = between(0, 11);

const drawn = fc.record({
  type: fc.constantFrom('morning', 'evening'),
  locale: fc.constantFrom('en', 'fr', 'de'),
  timezone: fc.constantFrom('Europe/Zurich', 'Asia/Singapore', 'America/Los_Angeles'),
  day: between(0, 364),
  /** Most days are far emptier than the fullest. */
  fullness: fc.constantFrom(0, 0.05, 0.2, 1, 1),
  contacts: several({ silentDays: between(0, 90) }, 600),
  meetings: several(
    {
      title: words,
      quarter: between(0, 150),
      quarters: between(1, 8),
      people: fc.uniqueArray(who, { maxLength: 6 }),
    },
    24,
  ),
  commitments: several(
    {
      text: words,
      who,
      direction: fc.constantFrom('owe', 'owed'),
      status: fc.constantFrom('open', 'open', 'chased', 'done', 'cancelled'),
      dueInHours: fc.option(between(-400, 60)),
      isSnoozed: fc.constantFrom(false, false, false, true),
    },
    160,
  ),
  mail: several({ subject: words, who, hoursAgo: between(1, 300) }, 30),
  drafts: several(
    { subject: words, who, status: fc.constantFrom('pending', 'failed', 'sent') },
    12,
  ),
  stories: several({ title: words, who: between(0, 60) }, 40),
  accounts: fc.array(
    fc.record({ kind: fc.constantFrom('email', 'calendar'), hoursAgo: fc.constantFrom(1, 5, 200) }),
    { maxLength: 2 },
  ),
});

/** A day of records. Contact 12 is "Adacd Lovecd" of "Firmcd", and no text holds a digit. */
export const anyDay = drawn.map((draw) => {
  const { type, locale, timezone } = draw;
  const date = addLocalDays('2027-01-01', draw.day);
  const now = instantAt(date, type === 'morning' ? '07:00' : '18:00', timezone);
  const make = (collection, items, fieldsOf) =>
    items
      .slice(0, Math.round(items.length * draw.fullness))
      .map((item, index) =>
        record(collection, `${collection}${index}`, { ...item, ...fieldsOf(item, index) }),
      );

  const contacts = make('contacts', draw.contacts, ({ silentDays }, index) => ({
    name: `Ada${letters(index)} Love${letters(index)}`,
    company: `Firm${letters(index)}`,
    lastInteractionAt: now - silentDays * DAY,
  }));
  const meetings = make('meetings', draw.meetings, ({ quarter, quarters, people }) => {
    const startAt = instantAt(date, '00:00', timezone) + quarter * 15 * MINUTE;
    const attendeeContactIds = people.flatMap((index) => contacts[index]?.id ?? []);
    return { startAt, endAt: startAt + quarters * 15 * MINUTE, attendeeContactIds };
  });
  const commitments = make('commitments', draw.commitments, (one) => ({
    contactId: contacts[one.who]?.id,
    dueAt: one.dueInHours === null ? null : now + one.dueInHours * HOUR,
    snoozedUntil: one.isSnoozed ? now + DAY : null,
    doneAt: one.status === 'done' ? now - HOUR : null,
  }));
  const messages = make('messages', draw.mail, (one) => ({
    fromName: contacts[one.who]?.name,
    receivedAt: now - one.hoursAgo * HOUR,
  }));
  const drafts = make('drafts', draw.drafts, (one) => ({
    contactId: contacts[one.who]?.id,
    decidedAt: now - HOUR,
  }));
  const signals = make('signals', draw.stories, (one) => ({ summary: `Firm${letters(one.who)}` }));
  const accounts = draw.accounts.map(({ kind, hoursAgo }, index) =>
    record('accounts', `accounts${index}`, { kind, lastSyncAt: now - hoursAgo * HOUR }),
  );
  const quiet = contacts.filter(({ lastInteractionAt }) => now - lastInteractionAt > 30 * DAY);
  const stories = rankStories(
    type === 'morning' ? signals : [],
    mentionFinder(contacts.map(({ id, name, company }) => [id, name, company])),
  );

  const records = { contacts, meetings, commitments, messages, drafts, signals, accounts };
  const facts = factsWith({
    ...records,
    type,
    date,
    now,
    profile: { name: 'Claire', locale, timezone },
    quietContacts: counted(quiet),
    waitingMail: counted(messages),
    news: { feeds: [record('feeds', 'feed', { lastSyncAt: now })], stories, isPartial: false },
  });
  return { facts, records };
});
