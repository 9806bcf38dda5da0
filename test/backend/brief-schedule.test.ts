import { expect, test } from 'vitest';

import { claimAttempt } from '@/backend/briefs/plan';
import { leaseDueJobs } from '@/backend/jobs/lease';

import { createBackend } from '../support/backend';
import { changeProfile, liveUntil } from '../support/brief-schedule';
import { startToneSpeech } from '../support/speech';

const zurich = (time, date = '2027-01-07') => Date.parse(`${date}T${time}+01:00`);

async function setUp(now = zurich('05:00'), profile = {}) {
  const speech = await startToneSpeech();
  const backend = createBackend({ now, settings: { SPEECH_URL: speech.url } });
  const { user, api } = await backend.createUser(profile);
  return {
    ...backend,
    speech,
    user,
    api,
    until: (end) => liveUntil(backend, [user], end),
    statuses: async () => (await user.list('briefs')).map(({ id, status }) => `${id} ${status}`),
  };
}

test('work starts 30 minutes ahead, and the alert waits for the chosen time', async () => {
  const { until, statuses, user } = await setUp();
  await until(zurich('06:29'));
  expect(await statuses()).toEqual([]);
  await until(zurich('06:30'));
  expect(await statuses()).toEqual(['2027-01-07-morning ready']);
  expect(await user.list('alerts')).toMatchObject([
    { kind: 'brief', title: 'Your Morning Brief is ready', showAt: zurich('07:00') },
  ]);

  await until(zurich('17:30'));
  const titles = (await user.list('briefs')).map(({ sections }) =>
    sections.map(({ title }) => title),
  );
  expect(titles).toEqual([
    ['Day done', 'Relations', 'Holding'],
    ['Day', 'World', 'Relations', 'Holding'],
  ]);
});

test('after two retries ten minutes apart it fails, stays readable and can be retried', async () => {
  const { until, statuses, user, speech, api } = await setUp();
  speech.isDown = true;
  await until(zurich('06:49'));
  expect(await user.list('briefs')).toMatchObject([
    { status: 'pending', createdAt: zurich('06:40') },
  ]);
  await until(zurich('06:50'));
  const [brief] = await user.list('briefs');
  expect(brief).toMatchObject({ status: 'failed', audio: null, sections: { length: 4 } });
  expect(await user.list('alerts')).toMatchObject([{ body: 'Brief unavailable, retry' }]);

  speech.isDown = false;
  await until(zurich('12:00'));
  expect(await statuses()).toEqual(['2027-01-07-morning failed']);
  await api.briefs.retry({ id: brief.id });
  expect(await statuses()).toEqual(['2027-01-07-morning ready']);
});

test('the last retry is still on time', async () => {
  const { until, statuses, speech } = await setUp();
  speech.isDown = true;
  await until(zurich('06:45'));
  speech.isDown = false;
  await until(zurich('06:50'));
  expect(await statuses()).toEqual(['2027-01-07-morning ready']);
});

test.each([
  [['06:30'], 'ready'],
  [['06:30', '06:40', '06:50'], 'failed'],
])('with workers that die at %j, the brief is %s by its time', async (deaths, status) => {
  const { until, statuses, user, clock, server } = await setUp();
  for (const time of deaths) {
    clock.now = zurich(time);
    await leaseDueJobs(server);
    await claimAttempt(user, 'morning', zurich('06:30'));
  }
  await until(zurich('07:00'));
  expect(await statuses()).toEqual([`2027-01-07-morning ${status}`]);
});

test('a job that runs twice at once speaks and alerts once', async () => {
  const { runJob, user, clock, speech, until } = await setUp();
  clock.now = zurich('06:30');
  await Promise.all([runJob(user, 'morningBrief'), runJob(user, 'morningBrief')]);
  await until(zurich('08:00'));
  const briefs = await user.list('briefs');
  expect(briefs).toMatchObject([{ status: 'ready' }]);
  expect(speech.requests).toHaveLength(briefs[0].sections.flatMap(({ cues }) => cues).length);
  expect(await user.list('alerts')).toHaveLength(1);
});

test('a new time less than 30 minutes away applies from the next day', async () => {
  const { until, user } = await setUp();
  await changeProfile(user, { morningTime: '05:20' });
  await until(zurich('06:00', '2027-01-08'));
  const mornings = (await user.list('briefs')).filter(({ type }) => type === 'morning');
  expect(mornings.map(({ asOf }) => asOf)).toEqual([
    zurich('07:00'),
    zurich('05:20', '2027-01-08'),
  ]);
});

test.each([
  ['2027-03-26', ['2027-03-27T01:30', '2027-03-28T01:30', '2027-03-29T00:30']],
  [
    '2027-10-29',
    ['2027-10-30T00:30', expect.stringMatching(/^2027-10-31T0[01]:30/), '2027-11-01T01:30'],
  ],
])('02:30 comes once a day through the clock change after %s', async (date, expected) => {
  const start = Date.parse(`${date}T20:00Z`);
  const { until, user } = await setUp(start, { morningTime: '02:30' });
  await until(start + 60 * 3_600_000);
  const mornings = (await user.list('briefs')).filter(({ type }) => type === 'morning');
  expect(mornings.map(({ asOf }) => new Date(asOf).toISOString().slice(0, 16))).toEqual(expected);
});

test('the timed brief replaces one that was asked for earlier that day', async () => {
  const { until, user, api } = await setUp();
  const id = await api.briefs.now();
  await until(zurich('07:00'));
  expect(await user.list('briefs')).toMatchObject([{ id, status: 'ready', asOf: zurich('07:00') }]);
  expect((await user.collection('briefs').doc(id).collection('briefAudio').get()).size).toBe(1);
});

test('after weeks without a scheduler only today is briefed, and old audio is pruned', async () => {
  const { until, user, clock, statuses } = await setUp();
  await until(zurich('07:00'));
  clock.now = zurich('08:00', '2027-01-25');
  await until(clock.now);
  expect(await statuses()).toEqual(['2027-01-07-morning ready', '2027-01-25-morning ready']);
  const [old] = await user.list('briefs');
  expect(old).toMatchObject({ audio: null, sections: { length: 4 } });
  expect((await user.collection('briefs').doc(old.id).collection('briefAudio').get()).size).toBe(0);
});
