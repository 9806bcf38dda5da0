import { AppError } from '@/domain/app-error';
import { briefId, firstDelivery, HEAD_START_MS, MOST_ATTEMPTS } from '@/domain/briefs/timing';
import type { BriefType } from '@/types/brief';

import { raiseAlerts } from '../alerts/raise';
import type { Job } from '../jobs/job';
import { derivedId } from '../keys';
import { logFailure } from '../log';
import type { UserScope } from '../records/user-scope';
import { pruneOldAudio } from './audio/store';
import { claimAttempt, dueAtOf, movePlan, planNextDay, type Plan } from './plan';
import { resumeBrief, speakBrief } from './speak';
import { markFailed, writeBrief } from './write';

/** Takes the work up where an earlier attempt left it. False if it fails. */
async function attempt(user: UserScope, type: BriefType, plan: Plan): Promise<boolean> {
  const id = briefId(type, plan.date);
  try {
    const brief = await user.get('briefs', id);
    const isWritten = brief?.sections.length && brief.createdAt >= plan.at - HEAD_START_MS;
    const delivery = { date: plan.date, at: Math.max(plan.at, user.server.now()) };
    if (isWritten) await resumeBrief(user, id);
    else await speakBrief(user, id, await writeBrief(user, type, delivery));
    return true;
  } catch (error) {
    if (!(error instanceof AppError)) logFailure('brief', error);
    return false;
  }
}

async function announce(user: UserScope, type: BriefType, { date, at }: Plan): Promise<void> {
  const { id, status, headline } = await user.require('briefs', briefId(type, date));
  const wording =
    status === 'failed'
      ? { title: user.t(`brief.title.${type}`), body: user.t('brief.unavailable') }
      : { title: user.t(`brief.ready.${type}`), body: headline };
  const subject = { collection: 'briefs', id } as const;
  await raiseAlerts(user, [
    { ...wording, id: derivedId('brief', id), kind: 'brief', subject, showAt: at },
  ]);
}

function briefJob(type: BriefType): Job {
  return {
    firstDueAt: ({ profile, server }) =>
      firstDelivery(profile, type, server.now()).at - HEAD_START_MS,

    async run(user, plannedAt) {
      const { plan, isClaimed } = await claimAttempt(user, type, plannedAt);
      if (!isClaimed) return dueAtOf(plan);
      const isMade = plan.attempts <= MOST_ATTEMPTS && (await attempt(user, type, plan));
      if (!isMade && plan.attempts < MOST_ATTEMPTS) return dueAtOf(plan);
      if (!isMade) await markFailed(user, type, plan.date);
      await announce(user, type, plan);
      await pruneOldAudio(user);
      return dueAtOf(await planNextDay(user, type, plan.date));
    },

    async replan(user, before, plannedAt) {
      const { profile } = user;
      const time = `${type}Time` as const;
      if (before[time] === profile[time] && before.timezone === profile.timezone) return undefined;
      const plan = await movePlan(user, type, before, plannedAt);
      return plan && dueAtOf(plan);
    },
  };
}

export const briefJobs: Record<string, Job> = {
  morningBrief: briefJob('morning'),
  eveningBrief: briefJob('evening'),
};
