import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { addFeed } from '@/backend/feeds/add';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { startModel } from '@/dev/servers/model';
import { addLocalDays, instantAt } from '@/domain/local-time';

import { createBackend } from '../support/backend';
import { changeProfile, liveUntil } from '../support/brief-schedule';
import { serveHeadlines } from '../support/headlines';
import { startToneSpeech } from '../support/speech';

const [ZURICH, SINGAPORE, LOS_ANGELES] = ['Europe/Zurich', 'Asia/Singapore', 'America/Los_Angeles'];
const utc = (day: string) => Date.parse(`2027-${day}Z`);

// Clocks go forward on 14 March in Los Angeles and on 28 March in Zurich, where 02:30 is skipped.
const DAYS = Array.from({ length: 30 }, (_, index) => addLocalDays('2027-03-02', index));
const START = utc('03-01T12:00');
const END = utc('04-01T08:00');
const PEOPLE = [
  { timezone: ZURICH, locale: 'de', morningTime: '02:30', eveningTime: '18:00' },
  { timezone: SINGAPORE, locale: 'en', morningTime: '07:00', eveningTime: '18:00' },
  { timezone: LOS_ANGELES, locale: 'fr', morningTime: '00:10', eveningTime: '23:55' },
];
/** The second lands after the evening brief was due in Singapore, and before it was in Zurich. */
const LANDINGS = [
  { at: utc('03-08T05:10'), timezone: ZURICH },
  { at: utc('03-12T11:00'), timezone: SINGAPORE },
];
const MODEL_OUTAGE = [utc('03-16T00:00'), utc('03-19T00:00')];
/** Ends between the first and the second attempt at Singapore's morning brief. */
const SPEECH_OUTAGE = [utc('03-21T20:00'), utc('03-22T22:35')];

const within = ([from, to], instant) => from <= instant && instant < to;

const HEADLINES = fc
  .sample(fc.noBias(fc.array(fc.stringMatching(/^[a-z]{7}$/), { minLength: 5, maxLength: 5 })), {
    seed: 3,
    numRuns: 100,
  })
  .map((words, index) => ({ title: words.join(' '), publishedAt: START + index * 8 * HOUR }));

async function liveTheMonth() {
  const speech = await startToneSpeech();
  const model = await startModel(0, {
    condense_news({ stories }) {
      if (within(MODEL_OUTAGE, backend.clock.now)) throw new Error('The model is down');
      return { stories: stories.map(({ id, title }) => ({ id, text: `Retold ${title}` })) };
    },
  });
  onTestFinished(model.stop);
  const backend = createBackend({
    now: START,
    settings: { SPEECH_URL: speech.url, MODEL_URL: model.url },
  });
  const { clock } = backend;
  const { url, stop } = await serveHeadlines(() =>
    HEADLINES.filter(({ publishedAt }) =>
      within([clock.now - 2 * DAY, clock.now + 1], publishedAt),
    ),
  );
  onTestFinished(stop);
  const users = [];
  for (const profile of PEOPLE) {
    const { user } = await backend.createUser(profile);
    await addFeed(user, { sourceType: 'rss', url, keywords: [] });
    users.push(user);
  }

  const events = [
    ...LANDINGS.map(({ at, timezone }) => [at, () => changeProfile(users[1], { timezone })]),
    [SPEECH_OUTAGE[0], () => (speech.isDown = true)],
    [SPEECH_OUTAGE[1], () => (speech.isDown = false)],
  ];
  for (const [at, happen] of events) {
    await liveUntil(backend, users, at);
    await happen();
  }
  await liveUntil(backend, users, END);
  return users;
}

/** The chosen time where the user was that day, or their landing if that came later. */
function expectedAt(profile, type, date) {
  const time = profile[`${type}Time`];
  let at = instantAt(date, time, profile.timezone);
  for (const landing of profile.timezone === SINGAPORE ? LANDINGS : []) {
    if (at > landing.at) at = Math.max(instantAt(date, time, landing.timezone), landing.at);
  }
  return at;
}

test(
  '30 days give everyone one brief per type and day, on time or visibly failed',
  { timeout: 20 * MINUTE },
  async () => {
    for (const user of await liveTheMonth()) {
      const briefs = (await user.list('briefs')).filter(({ date }) => DAYS.includes(date));
      const alerts = await user.list('alerts');
      expect(briefs.map(({ date, type }) => `${date} ${type}`)).toEqual(
        DAYS.flatMap((date) => [`${date} evening`, `${date} morning`]),
      );

      for (const { id, type, date, status, sections, createdAt } of briefs) {
        const label = `${user.profile.timezone} ${id}`;
        const dueAt = expectedAt(user.profile, type, date);
        const hasFailed = [30, 10].every((minutes) =>
          within(SPEECH_OUTAGE, dueAt - minutes * MINUTE),
        );
        expect(status, label).toBe(hasFailed ? 'failed' : 'ready');
        expect(within([dueAt - 30 * MINUTE, dueAt + 1], createdAt), label).toBe(true);
        expect(sections, label).toHaveLength(type === 'morning' ? 4 : 3);
        expect(
          alerts.filter(({ subject }) => subject.id === id),
          label,
        ).toMatchObject([
          { showAt: dueAt, ...(hasFailed && { body: user.t('brief.unavailable') }) },
        ]);
        if (type === 'morning')
          expect(sections[1].text.includes('Retold'), label).toBe(!within(MODEL_OUTAGE, createdAt));
      }

      expect(briefs.some(({ status }) => status === 'failed')).toBe(true);
      const spoken = briefs.flatMap(({ sections }) => sections.map(({ text }) => text)).join('\n');
      const tellings = HEADLINES.map(({ title }) => spoken.split(title).length - 1);
      expect(Math.max(...tellings)).toBe(1);
      expect(tellings.filter(Boolean).length).toBeGreaterThan(80);
    }
  },
);
