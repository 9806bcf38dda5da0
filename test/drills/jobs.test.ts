import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, expect, test, vi } from 'vitest';

import { leaseDueJobs } from '@/backend/jobs/lease';
import { jobs } from '@/backend/jobs/registry';
import { runJobBatch } from '@/backend/jobs/run';
import { jobDocument, LEASE_MS, plannedJob } from '@/backend/jobs/store';
import { DELETION_JOB } from '@/backend/privacy/deletion';
import { UserScope } from '@/backend/records/user-scope';
import { DAY, MINUTE, SECOND } from '@/constants/time';

import { createBackend } from '../support/backend';
import { allDocuments } from '../support/whole-database';
import { pendingWork } from './pending-work';
import { asWorker, watchCommits } from './worker';
import { START, startOutsideServers } from './world';

vi.mock('@/backend/log');

// Workers are separate instances, so none waits in another's line.
vi.mock('@/backend/in-turn', async (original) => {
  const [{ inTurn }, { currentWorker }] = await Promise.all([original(), import('./worker')]);
  return { inTurn: (key, work) => inTurn(`${currentWorker.getStore()?.id} ${key}`, work) };
});

beforeAll(watchCommits);

/** A repeat pays for its model calls again, and index pages that nothing points to go later. */
const MAY_DIFFER = /_modelCalls$|\/modelShare$|\/searchPages\//;

/** The database, less what tells only of when the work was done. */
async function contentsOf(db, { from, to }) {
  const documents = Object.entries(await allDocuments(db))
    .filter(([path]) => !MAY_DIFFER.test(path))
    .map(([path, data]) => [
      path.replace(/(?<=briefAudio\/)\w+/, ''),
      path.startsWith('jobs/') ? { sleeps: data.dueAt === null, leaseId: data.leaseId } : data,
    ]);
  const text = JSON.stringify(documents, function (key, value) {
    if (this[key] instanceof Timestamp || Buffer.isBuffer(this[key])) return 'opaque';
    if (key === 'audio') return value?.bytes;
    // Cursors follow the database's real clock, and each run files its mail under the next UID.
    if (['cursor', 'changedBy', 'nextUid'].includes(key)) return undefined;
    return typeof value === 'number' && value > from - SECOND && value <= to ? 'then' : value;
  });
  return JSON.parse(text);
}

/** A database in which this job has work, and every other job sleeps. */
async function prepare(kind, atEnd) {
  const outside = await startOutsideServers(atEnd);
  const { catcher, model, speech } = outside;
  const settings = { SMTP_URL: catcher.url, MODEL_URL: model.url, SPEECH_URL: speech.url };
  const backend = createBackend({ now: START, settings });
  const { user, api } = await backend.createUser();
  await user.put('contacts', 'amira', {
    name: 'Amira Haddad',
    emails: ['amira@example.org'],
    lastInteractionAt: START - 70 * DAY,
  });
  const check = await pendingWork[kind]({ ...outside, ...backend, user, api });
  const documents = await allDocuments(backend.server.db);
  const pathOf = (job) => jobDocument(backend.server, user.uid, job).path;
  for (const other of Object.keys(jobs))
    if (other !== kind) documents[pathOf(other)] = plannedJob(user.uid, other, null);
  return { settings, documents, check, profile: user.profile, ...documents[pathOf(kind)] };
}

/** Hands the job to `deliver` in a copy of that database, then lets the scheduler pick up the rest. */
async function play({ settings, documents, check, profile, dueAt }, deliver) {
  const { server, clock, runDueJobs } = createBackend({ now: dueAt, settings });
  const copy = server.db.batch();
  for (const [path, data] of Object.entries(documents)) copy.set(server.db.doc(path), data);
  await copy.commit();

  const [batch] = await leaseDueJobs(server);
  const writes = await deliver(() => runJobBatch(server, batch));
  for (let round = 0; round < 2; round++) {
    clock.now += LEASE_MS;
    await runDueJobs();
  }
  const contents = await contentsOf(server.db, { from: dueAt, to: clock.now });
  await check(new UserScope(server, profile));
  return { writes, contents };
}

test.concurrent.for([...Object.keys(jobs), DELETION_JOB])(
  '%s ends as one clean run does, when run twice at once or stopped after any write',
  { timeout: 5 * MINUTE },
  async (kind, { onTestFinished }) => {
    expect(pendingWork, 'Each kind of job needs a case').toHaveProperty(kind);
    const prepared = await prepare(kind, onTestFinished);
    const clean = await play(prepared, asWorker);
    expect(clean.writes).toBeGreaterThan(1);

    const twice = await play(prepared, (run) => Promise.all([asWorker(run), asWorker(run)]));
    expect(twice.contents, 'twice at once').toEqual(clean.contents);

    for (let writes = 1; writes < clean.writes; writes++) {
      const stopped = await play(prepared, (run) => asWorker(run, writes));
      expect(stopped.contents, `stopped after write ${writes}`).toEqual(clean.contents);
    }
  },
);
