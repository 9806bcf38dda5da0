import { expect, onTestFinished, test } from 'vitest';

import { REQUESTS_PER_DAY } from '@/backend/briefs/request';
import { addFeed } from '@/backend/feeds/add';
import { createHttpApp } from '@/backend/http';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { listen } from '@/dev/servers/listen';
import { startModel } from '@/dev/servers/model';
import { startSpeech } from '@/dev/servers/speech';

import { createBackend } from '../support/backend';
import { at, record } from '../support/brief-facts';
import { serveHeadlines } from '../support/headlines';
import { startToneSpeech } from '../support/speech';

async function setUp(settings = {}, profile = {}) {
  const speech = await startToneSpeech();
  const backend = createBackend({
    now: at('08:00'),
    settings: { SPEECH_URL: speech.url, ...settings },
  });
  const { user, api } = await backend.createUser(profile);
  const briefNow = async (input?) => user.require('briefs', await api.briefs.now(input));
  async function watch(headlines: string[]) {
    const { url } = await running(
      serveHeadlines(() => headlines.map((title) => ({ title, publishedAt: at('06:00') }))),
    );
    await addFeed(user, { sourceType: 'rss', url, keywords: [] });
  }
  return { ...backend, speech, user, api, briefNow, watch };
}

async function running(starting) {
  const server = await starting;
  onTestFinished(server.stop);
  return server;
}

test('"Brief me now" syncs the feeds first, needs no model, and tells a heard story once', async () => {
  const { briefNow, watch } = await setUp();
  const headlines = ['Norway raises its gas forecast'];
  await watch(headlines);
  expect((await briefNow()).sections[1].text).toContain(headlines[0]);
  expect((await briefNow({ retell: true })).sections[1].text).toContain(headlines[0]);

  headlines.push('Chipmakers cut their orders');
  const { sections, status } = await briefNow();
  expect(status).toBe('ready');
  expect(sections[1].text).toContain(headlines[1]);
  expect(sections[1].text).not.toContain(headlines[0]);
});

test('an all-day event that began days ago is in the brief for as long as it lasts', async () => {
  const { user, briefNow } = await setUp();
  const began = { allDayDate: '2027-01-03', startAt: at('00:00', '2027-01-03') };
  await user.put('meetings', 'over', { ...began, title: 'Ski trip', endAt: at('00:00') });
  await user.put('meetings', 'on', { ...began, title: 'Trade fair', endAt: at('00:00') + DAY });
  const [day] = (await briefNow()).sections;
  expect(day.text).toContain('Trade fair');
  expect(day.text).not.toContain('Ski trip');
});

test("the model's retelling is used unless it brings a figure of its own", async () => {
  const model = await running(
    startModel(0, {
      condense_news: ({ stories }) => ({
        stories: stories.map(({ id, title }) => ({
          id,
          text: title.includes('Rates') ? 'Rates went up by 2 points' : 'Exports fell by 9 percent',
        })),
      }),
    }),
  );
  const { briefNow, watch } = await setUp({ MODEL_URL: model.url });
  await watch(['Rates rise 2 points', 'Copper exports slump']);
  const { text } = (await briefNow()).sections[1];
  expect(text).toContain('Rates went up by 2 points.');
  expect(text).toContain('Copper exports slump.');
});

test('contacts are found in the news as they are added and removed', async () => {
  const { briefNow, watch, user } = await setUp();
  await watch(['Tejo Ventures closes a new fund']);
  await user.put('contacts', 'tom', { name: 'Tom Okafor', company: 'Tejo Ventures' });
  expect((await briefNow()).sections[2].text).toContain('where Tom Okafor works');
  await user.put('contacts', 'sofia', { name: 'Sofia Oliveira', company: 'Tejo Ventures SA' });
  await user.transact((transaction) => transaction.remove('contacts', 'tom'));
  const { text } = (await briefNow({ retell: true })).sections[2];
  expect(text.match(/Sofia Oliveira|Tom/g)).toEqual(['Sofia Oliveira']);
});

test('the text is stored before the voice, which speaks several sentences at once', async () => {
  const { speech, user, briefNow } = await setUp(
    { SPEECH_CONCURRENCY: '3' },
    { locale: 'de', voice: 'de' },
  );
  let release;
  speech.gate = new Promise((resolve) => (release = resolve));
  const asked = briefNow();
  await expect.poll(() => speech.atOnce).toBe(3);
  expect(await user.list('briefs')).toMatchObject([{ status: 'pending', sections: { length: 4 } }]);
  release();
  expect((await asked).status).toBe('ready');
  expect(speech.mostAtOnce).toBe(3);
  expect(new Set(speech.requests.map(({ voice }) => voice))).toEqual(new Set(['de']));
});

test.each([
  [
    'sends a web page',
    (_request, response) => response.setHeader('content-type', 'text/html').end('<p>Hi!'),
  ],
  ['never answers', () => undefined],
])('a speech server that %s leaves a failed brief that can be read', async (_name, handler) => {
  const { url } = await running(listen(handler));
  const { briefNow, user } = await setUp({ SPEECH_URL: url, SPEECH_TIMEOUT_MS: '300' });
  await expect(briefNow()).rejects.toThrow('brief.errors.speech');
  expect(await user.list('briefs')).toMatchObject([{ status: 'failed', sections: { length: 4 } }]);
});

test('requests are capped for the local day', async () => {
  const { briefNow, clock } = await setUp();
  for (let count = 0; count < REQUESTS_PER_DAY; count++) await briefNow();
  await expect(briefNow()).rejects.toThrow('brief.errors.dailyCap');
  clock.now = at('00:00', '2027-01-08');
  expect((await briefNow()).status).toBe('ready');
});

async function addBusyDay(user) {
  const many = (collection, length, fieldsOf) =>
    user.writeEach(
      Array.from({ length }, (_, n) => record(collection, `${collection}${n}`, fieldsOf(n))),
      (transaction, item) => transaction.put(collection, item.id, item),
    );
  await many('contacts', 600, (n) => ({
    name: `Alexandra Lindqvist ${n}`,
    lastInteractionAt: at('08:00') - (n % 90) * DAY,
  }));
  await many('meetings', 12, (n) => ({
    title: `Quarterly review of portfolio ${n}`,
    startAt: at('08:30') + n * 45 * MINUTE,
    endAt: at('08:30') + n * 45 * MINUTE + HOUR,
    attendeeContactIds: [`contacts${n}`, `contacts${n + 40}`],
  }));
  await many('commitments', 40, (n) => ({
    text: `Send the revised figures for project ${n}, with the auditors' comments`,
    contactId: `contacts${n}`,
    dueAt: at('12:00') - (n + 1) * DAY,
  }));
  await many('messages', 25, (n) => ({
    subject: `Contract ${n}`,
    fromName: 'Priya Nair',
    receivedAt: at('07:00') - n * HOUR,
  }));
}

test('the busiest day is really spoken within five minutes, and its audio is served in ranges', async () => {
  const espeak = await running(startSpeech());
  const { briefNow, user, api, server, clock, createUser } = await setUp({
    SPEECH_URL: espeak.url,
  });
  await addBusyDay(user);
  const { id, audio, durationMs, sections, waveform } = await briefNow();
  const text = sections.map((section) => section.text).join('\n');
  for (const count of ['12 meetings', '40 of your promises', '25 messages'])
    expect(text).toContain(count);
  expect(durationMs).toBeGreaterThan(MINUTE);
  expect(durationMs).toBeLessThanOrEqual(5 * MINUTE);
  expect(new Set(waveform).size).toBeGreaterThan(10);
  // At 48 kbit/s, six bytes last a millisecond.
  expect(Math.abs(audio.bytes / 6 - durationMs)).toBeLessThan(150);

  const { url } = await running(listen(createHttpApp(() => server)));
  const address = url + (await api.briefs.audioPath({ id, audioId: audio.id }));
  const whole = Buffer.from(await (await fetch(address)).arrayBuffer());
  expect(whole).toHaveLength(audio.bytes);
  const part = await fetch(address, { headers: { range: 'bytes=262000-262999' } });
  expect([part.status, part.headers.get('content-range')]).toEqual([
    206,
    `bytes 262000-262999/${audio.bytes}`,
  ]);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(262_000, 263_000));
  expect((await fetch(address, { headers: { range: `bytes=${audio.bytes}-` } })).status).toBe(416);

  expect((await fetch(`${address}0`)).status).toBe(403);
  await expect(
    (await createUser()).api.briefs.audioPath({ id, audioId: audio.id }),
  ).rejects.toThrow('errors.notFound');
  clock.now += HOUR;
  expect((await fetch(address)).status).toBe(403);
});

test('a voice that never ends its sentences leaves the text, and no audio', async () => {
  const speech = await running(startSpeech(0, { speak: async () => new Int16Array(2_450_000) }));
  const { user, briefNow, watch } = await setUp({ SPEECH_URL: speech.url });
  await watch([
    'Norway raises its forecast',
    'Ports reopen',
    'Rail strike ends',
    'Wheat is dearer',
  ]);
  await expect(briefNow()).rejects.toMatchObject({ cause: { code: 'brief.errors.speech' } });
  expect(await user.list('briefs')).toMatchObject([
    { status: 'failed', audio: null, sections: { length: 4 } },
  ]);
});
