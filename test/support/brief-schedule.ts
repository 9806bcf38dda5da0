import { briefJobs } from '@/backend/briefs/jobs';
import { replanJobs } from '@/backend/jobs/plan';
import { jobDocument } from '@/backend/jobs/store';
import { MINUTE } from '@/constants/time';

/** Moves the clock to `until`, stopping on each minute at which one of the users' briefs is due. */
export async function liveUntil({ server, clock, runDueJobs }, users, until) {
  const end = new Date(until).getTime();
  const jobs = users.flatMap(({ uid }) =>
    Object.keys(briefJobs).map((kind) => jobDocument(server, uid, kind)),
  );
  for (;;) {
    const dueAt = Math.min(...(await server.db.getAll(...jobs)).map((job) => job.get('dueAt')));
    const tick = Math.ceil(Math.max(dueAt, clock.now) / MINUTE) * MINUTE;
    if (tick > end) break;
    clock.now = tick;
    await runDueJobs();
  }
  clock.now = end;
}

/** What the app's edit and the trigger on the profile do together. */
export async function changeProfile(user, patch) {
  const before = await user.require('users', user.uid);
  await user.update('users', user.uid, patch);
  await replanJobs(user.server, before);
}
