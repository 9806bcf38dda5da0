import { refreshCueCard } from '@/backend/meetings/cue-card';
import { prepareMeetings } from '@/backend/meetings/jobs';
import type { UserScope } from '@/backend/records/user-scope';
import { DAY } from '@/constants/time';

export async function addSample(user: UserScope): Promise<void> {
  await prepareMeetings(user);
  // Late in the day no meeting is left, and the next ones should have their cards all the same.
  const now = user.server.now();
  for (const { id, startAt, cueCard } of await user.list('meetings')) {
    if (!cueCard && startAt > now && startAt < now + DAY) await refreshCueCard(user, id);
  }
}
