import { speakBrief } from '@/backend/briefs/speak';
import { writeBrief } from '@/backend/briefs/write';
import type { UserScope } from '@/backend/records/user-scope';
import { briefId, deliveryOn } from '@/domain/briefs/timing';
import { addLocalDays } from '@/domain/local-time';

/** The latest evening's brief and this morning's, made from the other sample records. */
export async function addSample(user: UserScope): Promise<void> {
  const isEvening = deliveryOn(user.profile, 'evening', user.today()).at <= user.server.now();
  const days = [
    ['evening', addLocalDays(user.today(), isEvening ? 0 : -1)],
    ['morning', user.today()],
  ] as const;
  await Promise.all(
    days.map(async ([type, date]) => {
      const at = Math.min(deliveryOn(user.profile, type, date).at, user.server.now());
      await speakBrief(user, briefId(type, date), await writeBrief(user, type, { date, at }));
    }),
  );
}
