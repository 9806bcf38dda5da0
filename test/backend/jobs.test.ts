import { afterEach, expect, test } from 'vitest';

import { JOBS_PER_LEASE, leaseDueJobs } from '@/backend/jobs/lease';
import { jobs } from '@/backend/jobs/registry';
import { runJobBatch } from '@/backend/jobs/run';
import { jobDocument, LEASE_MS, plannedJob, scheduleJob } from '@/backend/jobs/store';
import { HOUR } from '@/constants/time';

import { createBackend } from '../support/backend';

afterEach(() => delete jobs.probe);

async function withProbe(run) {
  const backend = createBackend();
  jobs.probe = { firstDueAt: () => backend.clock.now, run };
  const { user } = await backend.createUser();
  const dueAt = async () =>
    (await jobDocument(backend.server, user.uid, 'probe').get()).get('dueAt');
  return { ...backend, user, dueAt };
}

test('a due job runs once and is planned again', async () => {
  const runs = [];
  const { runDueJobs, clock, dueAt } = await withProbe(async (_user, plannedAt) => {
    runs.push(plannedAt);
    return plannedAt + HOUR;
  });
  await runDueJobs();
  await runDueJobs();
  expect(runs).toEqual([clock.now]);
  expect(await dueAt()).toBe(clock.now + HOUR);
});

test('the job of a dead worker runs when its lease ends, for the time that was planned', async () => {
  const runs = [];
  const { server, runDueJobs, clock } = await withProbe(async (_user, plannedAt) => {
    runs.push(plannedAt);
    return null;
  });
  const plannedAt = clock.now;
  const lost = await leaseDueJobs(server);
  await runDueJobs();
  expect(runs).toEqual([]);

  clock.now += LEASE_MS;
  await runDueJobs();
  await Promise.all(lost.map((batch) => runJobBatch(server, batch)));
  expect(runs).toEqual([plannedAt]);
});

test('a time set during a run outlasts that run', async () => {
  const { runDueJobs, clock, dueAt } = await withProbe(async (user, plannedAt) => {
    await scheduleJob(user, 'probe', plannedAt + HOUR);
    return plannedAt + 9 * HOUR;
  });
  await runDueJobs();
  expect(await dueAt()).toBe(clock.now + HOUR);
});

test("one user's failing job does not hold up another's", async () => {
  const done = [];
  const { runDueJobs, createUser } = await withProbe(async (user) => {
    if (user.profile.name !== 'Second') throw new Error('broken');
    done.push(user.uid);
    return null;
  });
  const second = await createUser({ name: 'Second' });
  await runDueJobs();
  expect(done).toEqual([second.user.uid]);
});

test('a backlog is leased shard by shard, each job once', async () => {
  const { server, clock } = createBackend();
  const uids = Array.from({ length: JOBS_PER_LEASE + 100 }, (_, index) => `user${index}`);
  const planning = server.db.batch();
  for (const uid of uids)
    planning.set(jobDocument(server, uid, 'probe'), plannedJob(uid, 'probe', clock.now));
  await planning.commit();

  const backlogs = (await leaseDueJobs(server)).filter(({ jobIds }) => jobIds.length === 0);
  for (const batch of backlogs) await runJobBatch(server, batch);
  const { docs } = await server.db.collection('jobBatches').get();
  expect(docs.flatMap((batch) => batch.get('jobIds')).sort()).toEqual(
    uids.map((uid) => `${uid}_probe`).sort(),
  );
});

test('a job that is deleted during its run stays deleted', async () => {
  const { runDueJobs, dueAt } = await withProbe(async (user, plannedAt) => {
    await jobDocument(user.server, user.uid, 'probe').delete();
    return plannedAt + HOUR;
  });
  await runDueJobs();
  expect(await dueAt()).toBeUndefined();
});
