import { isClosed } from '@/domain/drafts/approval';
import type { DraftRequest } from '@/types/draft';

import { inTurn } from '../in-turn';
import { derivedId } from '../keys';
import type { UserScope } from '../records/user-scope';
import { composeDraft } from './compose';

/** Each round of one request has its own id, so asking twice at once still makes one draft. */
export function draftId({ source, contactId, about = '' }: DraftRequest, round = 0): string {
  const namesPerson = ['messages', 'commitments', 'contacts'].includes(source.collection);
  const wish = source.collection === 'commitments' ? '' : about;
  return derivedId(
    'draft',
    source.collection,
    source.id,
    (!namesPerson && contactId) || '',
    wish,
    round,
  );
}

async function currentId(user: UserScope, request: DraftRequest): Promise<string> {
  let round = 0;
  while (isClosed(await user.get('drafts', draftId(request, round)))) round += 1;
  return draftId(request, round);
}

/**
 * The id of the draft for a request, which is made unless one is still waiting. With `id`, it is
 * made once only. A failing model leaves a standard text.
 */
export async function prepareDraft(
  user: UserScope,
  request: DraftRequest & { id?: string },
): Promise<string> {
  const id = request.id ?? (await currentId(user, request));
  await inTurn(`${user.uid}/drafts/${id}`, async () => {
    if (await user.get('drafts', id)) return;
    const draft = await composeDraft(user, request);
    await user.transact(async (transaction) => {
      if (!(await transaction.get('drafts', id))) transaction.put('drafts', id, draft);
    });
  });
  return id;
}
