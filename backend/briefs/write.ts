import { composeBrief } from '@/domain/briefs/compose';
import { briefId, type Delivery } from '@/domain/briefs/timing';
import type { BriefSection, BriefType } from '@/types/brief';

import type { UserScope } from '../records/user-scope';
import { dropAudio } from './audio/store';
import { gatherFacts } from './facts/gather';
import { tellingsDocument, tellingsIn } from './told';

/**
 * Composes a brief and stores its text, in place of any earlier one for that type and day.
 * With `retell`, the stories of that earlier one may come again.
 */
export async function writeBrief(
  user: UserScope,
  type: BriefType,
  { date, at: asOf }: Delivery,
  { retell = false } = {},
): Promise<BriefSection[]> {
  const id = briefId(type, date);
  const unheardId = retell ? id : null;
  const memory = tellingsDocument(user);
  const told = new Set(tellingsIn(await memory.get(), unheardId).flatMap(({ keys }) => keys));
  const { tells, ...text } = composeBrief(await gatherFacts(user, { type, date, now: asOf, told }));

  await user.transact(async (transaction) => {
    const replaced = await transaction.get('briefs', id);
    const tellings = tellingsIn(await transaction.firestore.get(memory), unheardId);
    if (replaced) dropAudio(user, transaction, replaced);
    transaction.firestore.set(memory, { tellings: [...tellings, { briefId: id, keys: tells }] });
    const createdAt = user.server.now();
    transaction.put('briefs', id, { ...text, type, date, status: 'pending', asOf, createdAt });
  });
  return text.sections;
}

/** A brief that is ready stays so: a failed refresh takes nothing away. */
export function markFailed(user: UserScope, type: BriefType, date: string): Promise<void> {
  const id = briefId(type, date);
  return user.transact(async (transaction) => {
    const brief = await transaction.get('briefs', id);
    if (brief?.status === 'ready') return;
    const createdAt = user.server.now();
    transaction.put('briefs', id, { type, date, createdAt, ...brief, status: 'failed' });
  });
}
