import { setTimeout as wait } from 'node:timers/promises';

import { SECOND } from '@/constants/time';
import { AppError } from '@/domain/app-error';
import { briefId } from '@/domain/briefs/timing';
import type { BriefType } from '@/types/brief';

import { syncFeeds } from '../feeds/sync';
import { logFailure } from '../log';
import { reserveUse } from '../records/usage';
import type { UserScope } from '../records/user-scope';
import { resumeBrief, speakBrief } from './speak';
import { markFailed, writeBrief } from './write';

export const REQUESTS_PER_DAY = 10;
/** One slow feed must not hold the brief up. */
const FEED_PATIENCE_MS = 5 * SECOND;

/** Runs what the user asked for within their daily cap. There is no second attempt. */
async function onRequest(
  user: UserScope,
  { type, date }: { type: BriefType; date: string },
  make: (id: string) => Promise<void>,
): Promise<string> {
  if (!(await reserveUse(user, 'requestedBriefs', REQUESTS_PER_DAY)))
    throw new AppError('brief.errors.dailyCap', { most: REQUESTS_PER_DAY });
  const id = briefId(type, date);
  try {
    await make(id);
    return id;
  } catch (error) {
    await markFailed(user, type, date);
    throw error;
  }
}

/** Makes today's brief afresh, from feeds that were synced just now. Returns its id. */
export function briefNow(user: UserScope, type: BriefType, retell = false): Promise<string> {
  const date = user.today();
  return onRequest(user, { type, date }, async (id) => {
    const syncing = syncFeeds(user, { requested: true }).catch((error: unknown) =>
      logFailure('brief feeds', error),
    );
    await Promise.race([syncing, wait(FEED_PATIENCE_MS, undefined, { ref: false })]);
    const sections = await writeBrief(user, type, { date, at: user.server.now() }, { retell });
    await Promise.all([speakBrief(user, id, sections), syncing]);
  });
}

/** Records a failed brief's text again. One that never got a text gives way to today's. */
export async function retryBrief(user: UserScope, id: string): Promise<string> {
  const brief = await user.require('briefs', id);
  if (brief.status === 'ready') return id;
  return brief.sections.length > 0
    ? onRequest(user, brief, () => resumeBrief(user, id))
    : briefNow(user, brief.type);
}
