import { expect, test } from 'vitest';

import { translatorFor } from '@/locales';

import { widgetSnapshot } from './widget-snapshot';

const now = Date.parse('2027-01-07T08:00:00Z');
const sources = {
  profile: {
    timezone: 'Europe/Zurich',
    morningTime: '07:00',
    eveningTime: '18:30',
    lockEnabled: false,
  },
  briefs: [
    {
      id: 'm',
      type: 'morning',
      date: '2027-01-07',
      status: 'ready',
      durationMs: 170_000,
      headline: 'You owe Amira the deck.',
    },
    {
      id: 'e',
      type: 'evening',
      date: '2027-01-06',
      status: 'ready',
      durationMs: 60_000,
      headline: 'Old news.',
    },
  ],
  accounts: [{ kind: 'email' }],
  messages: [
    { state: 'waiting', fromName: 'Amira', subject: 'Budget', receivedAt: 1 },
    { state: 'handled', fromName: 'Jonas', subject: 'Thanks', receivedAt: 2 },
  ],
  drafts: [
    { status: 'pending', subject: 'Re: Budget', createdAt: 1 },
    { status: 'sent', subject: 'Gone', createdAt: 2 },
  ],
};

test("shows today's briefs, waiting mail and pending drafts", () => {
  expect(widgetSnapshot(sources, now, translatorFor('en'))).toEqual({
    MorningBrief: {
      title: 'Morning Brief',
      status: 'Ready · 3 min',
      details: 'You owe Amira the deck.',
      link: 'dayward://brief/m',
    },
    EveningBrief: {
      title: 'End-of-Day Brief',
      status: 'Arrives at 18:30',
      details: '',
      link: 'dayward://briefs',
    },
    Correspondent: {
      title: 'Correspondent',
      status: '1 waiting on you',
      details: 'Amira · Budget',
      link: 'dayward://correspondent',
    },
    PendingDrafts: {
      title: 'Pending Drafts',
      status: '1 to approve',
      details: 'Re: Budget',
      link: 'dayward://keeper?tab=drafts',
    },
  });
});

test('with the lock on, it keeps the counts and drops names and text', () => {
  const snapshot = widgetSnapshot(
    { ...sources, profile: { ...sources.profile, lockEnabled: true } },
    now,
    translatorFor('de'),
  );
  expect(snapshot.Correspondent.status).toBe('1 wartet auf Sie');
  expect(JSON.stringify(snapshot)).not.toMatch(/Amira|Budget/);
});

test('signed out, every widget asks for a sign-in', () => {
  const statuses = Object.values(widgetSnapshot(null, now, translatorFor('en'))).map(
    ({ status }) => status,
  );
  expect(statuses).toEqual(Array(4).fill('Open the app to sign in'));
});
