import { test, vi } from 'vitest';

import { scheduleJob } from '@/backend/jobs/store';
import { MINUTE } from '@/constants/time';

import { createBackend } from '../support/backend';
import { features, tryFeature, WORKS } from './features';
import { faults, startGate } from './gate';
import { START, startOutsideServers } from './world';

vi.mock('@/backend/log');

/** By server: the one feature that needs it, and what that feature may say when it fails. */
const NEEDED_BY = {
  deploymentSmtp: ['signIn', /^signIn\.errors\.mailFailed$/],
  mailboxSmtp: ['sending', /^drafts\.errors\.unreachable$/],
  imap: ['mail', /^errors\.dial\./],
  calendar: ['meetings', /^(errors\.dial|calendar\.errors)\./],
  feed: ['news', /^(errors\.dial|feeds\.errors)\./],
  model: ['chat', /^errors\.model\./],
  speech: ['brief', /^brief\.errors\.speech$/],
};
const SHARED_BY_ALL = ['deploymentSmtp', 'model', 'speech'];

const portOf = ({ url }) => new URL(url).port;
const through = ({ port }, url) => url.replace(/:\d+/, `:${port}`);

async function createWorld(atEnd) {
  const outside = await startOutsideServers(atEnd);
  const { catcher, mailbox, calendar, site, model, speech } = outside;
  const gates = {
    deploymentSmtp: await startGate('smtp', catcher.port, atEnd),
    mailboxSmtp: await startGate('smtp', mailbox.ports.mailboxSmtp, atEnd),
    imap: await startGate('imaps', mailbox.ports.imap, atEnd),
    calendar: await startGate('https', portOf(calendar.login), atEnd),
    feed: await startGate('http', portOf(site), atEnd),
    model: await startGate('http', portOf(model), atEnd),
    speech: await startGate('http', portOf(speech), atEnd),
  };
  const settings = {
    SMTP_URL: through(gates.deploymentSmtp, catcher.url),
    MODEL_URL: through(gates.model, model.url),
    SPEECH_URL: through(gates.speech, speech.url),
    MAIL_TIMEOUT_SECONDS: '12',
  };
  const backend = createBackend({ now: START, settings });

  async function linkMailbox(api, isGated) {
    const login = structuredClone(mailbox.login);
    if (isGated) [login.imap.port, login.smtp.port] = [gates.imap.port, gates.mailboxSmtp.port];
    return (await api.mailbox.link(login)).accountId;
  }

  /** A user with a mailbox, a calendar and a feed, which are either behind the gates or not. */
  async function createPerson({ isGated }) {
    const { user, api } = await backend.createUser();
    const reach = (gate, url) => (isGated ? through(gate, url) : url);
    await user.put('contacts', 'amira', { name: 'Amira Haddad', emails: ['amira@example.org'] });
    const login = { ...calendar.login, url: reach(gates.calendar, calendar.login.url) };
    const url = reach(gates.feed, site.publish(user.uid, []));
    return {
      ...outside,
      user,
      api,
      mailboxId: await linkMailbox(api, isGated),
      calendarId: (await api.calendar.connect({ login })).accountId,
      feedId: await api.feeds.add({ sourceType: 'rss', url, keywords: [] }),
    };
  }
  return { ...backend, gates, linkMailbox, createPerson };
}

/** Shortens the wait for a server that everyone shares, while it is known to be slow. */
function impatientWith(server, settings) {
  return {
    deploymentSmtp: { SMTP_URL: `${settings.SMTP_URL}&socketTimeout=1000` },
    model: { MODEL_TIMEOUT_MS: 1_000 },
    speech: { SPEECH_TIMEOUT_MS: 1_000 },
  }[server];
}

test.concurrent.for(Object.keys(NEEDED_BY))(
  'the %s server may be down, answer nonsense or be slow, and harms only its own feature',
  { timeout: 5 * MINUTE },
  async (server, { expect, onTestFinished }) => {
    const [needy, complaint] = NEEDED_BY[server];
    const world = await createWorld(onTestFinished);
    const usual = { ...world.server.settings };
    const person = await world.createPerson({ isGated: true });
    const other = !SHARED_BY_ALL.includes(server) && (await world.createPerson({ isGated: false }));

    for (const fault of Object.keys(faults)) {
      world.gates[server].set(fault);
      if (fault === 'slow') Object.assign(world.server.settings, impatientWith(server, usual));
      const harmed = tryFeature(needy, person);
      for (const feature of features.filter((each) => each !== needy))
        expect(await tryFeature(feature, person), `${feature} while ${fault}`).toBe(WORKS);
      if (other) expect(await tryFeature(needy, other), `another user while ${fault}`).toBe(WORKS);
      expect(await harmed, fault).toMatch(complaint);
    }

    world.gates[server].set(null);
    Object.assign(world.server.settings, usual);
    expect(await tryFeature(needy, person), 'once it is back').toBe(WORKS);
  },
);

test.concurrent(
  "syncs that hang do not hold up another user's brief",
  { timeout: 5 * MINUTE },
  async ({ expect, onTestFinished }) => {
    const { gates, server, clock, createUser, linkMailbox, runDueJobs } =
      await createWorld(onTestFinished);
    server.settings.MAIL_TIMEOUT_SECONDS = 600;
    clock.now = Date.parse('2027-03-10T06:29:00+01:00');
    const hanging = 7;
    for (let count = 0; count < hanging; count++) {
      const { user, api } = await createUser({ morningTime: '09:00' });
      await linkMailbox(api, true);
      await scheduleJob(user, 'mailSync', clock.now);
    }
    const { user } = await createUser();

    gates.imap.set('slow');
    clock.now += MINUTE;
    const running = runDueJobs();
    await expect
      .poll(() => user.list('briefs'), { timeout: MINUTE, interval: 500 })
      .toMatchObject([{ status: 'ready' }]);
    await expect.poll(() => gates.imap.sockets.size).toBe(hanging);
    gates.imap.set('down');
    await running;
  },
);
