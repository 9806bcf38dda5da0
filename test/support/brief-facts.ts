import type { BriefFacts } from '@/domain/briefs/compose/facts';
import { instantAt } from '@/domain/local-time';
import { collections } from '@/types/records';

export const DATE = '2027-01-07';

export const at = (time: string, date = DATE) => instantAt(date, time, 'Europe/Zurich');

const usual = {
  accounts: { label: 'Work', status: 'connected' },
  commitments: { direction: 'owe', createdAt: 0 },
  drafts: { toEmail: 'someone@example.org', body: '', reason: 'reply', createdAt: 0 },
  feeds: { sourceType: 'rss', url: null, title: 'Energy Wire', createdAt: 0 },
  messages: {
    accountId: 'a',
    folder: 'inbox',
    threadId: 't',
    fromEmail: 'someone@example.org',
    state: 'waiting',
  },
  scenarios: { horizon: 'month', factors: ['Storage'], outcomes: [], createdAt: 0 },
  signals: {
    feedId: 'feed',
    link: null,
    summary: '',
    sourceName: 'Energy Wire',
    publishedAt: 0,
    priority: 'low',
  },
  suggestions: {
    direction: 'owe',
    quote: '',
    personName: '',
    personEmail: '',
    messageId: 'm',
    createdAt: 0,
  },
};

/** A valid record, from only the fields that a test cares about. */
export function record(collection, id, fields) {
  const parsed = collections[collection].schema.parse({
    storyId: id,
    ...usual[collection],
    ...fields,
  });
  return { ...parsed, id, userId: 'user', changedAt: 0 };
}

export const counted = (items) => ({ first: items.slice(0, 4), total: items.length });

export function factsWith({ locale = 'en', contacts = [], ...rest }: any = {}): BriefFacts {
  return {
    type: 'morning',
    date: DATE,
    now: at('07:00'),
    profile: { name: 'Claire Martin', locale, timezone: 'Europe/Zurich' },
    meetings: [],
    commitments: [],
    openCommitments: (rest.commitments ?? []).filter(({ status }) =>
      ['open', 'chased'].includes(status),
    ).length,
    contacts: new Map(contacts.map((contact) => [contact.id, contact])),
    quietContacts: counted([]),
    waitingMail: counted([]),
    suggestions: counted([]),
    drafts: [],
    accounts: [],
    news: { feeds: [], stories: [], isPartial: false },
    scenarios: [],
    told: new Set(),
    ...rest,
  };
}
