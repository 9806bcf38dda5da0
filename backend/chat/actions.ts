import { MINUTE } from '@/constants/time';
import { AppError } from '@/domain/app-error';
import type { ChatAction } from '@/types/chat-action';
import type { SourceRef } from '@/types/common';

import { inTurn } from '../in-turn';
import { derivedId } from '../keys';
import type { UserScope } from '../records/user-scope';
import { carryOut } from './carry-out';

/** After this long, whoever was carrying a card out is taken to have died. */
const CLAIM_MS = 3 * MINUTE;

interface Card {
  messageId: string;
  index: number;
}

/** Does what the stored card says, once, and returns the record that it made or changed. */
export function confirmAction(user: UserScope, card: Card): Promise<SourceRef> {
  const id = derivedId('chat action', card.messageId, card.index);
  return inTurn(`${user.uid}/${id}`, async () => {
    const { proposal, result: earlier } = await changeAction(user, card, (action) => {
      if (action.state === 'dismissed') throw new AppError('chat.action.wasDismissed');
      return action.state === 'done'
        ? null
        : unclaimed(user, action, { claimedAt: user.server.now() });
    });
    if (earlier) return earlier;

    const result = await carryOut(user, proposal, { id, messageId: card.messageId }).catch(
      async (error: unknown) => {
        await changeAction(user, card, () => ({ claimedAt: null }));
        throw error;
      },
    );
    await changeAction(user, card, () => ({ state: 'done', claimedAt: null, result }));
    return result;
  });
}

export async function dismissAction(user: UserScope, card: Card): Promise<void> {
  await changeAction(user, card, (action) =>
    action.state === 'proposed' ? unclaimed(user, action, { state: 'dismissed' }) : null,
  );
}

/** Lets a change through unless the card is being carried out. */
function unclaimed(
  user: UserScope,
  { claimedAt }: ChatAction,
  change: Partial<ChatAction>,
): Partial<ChatAction> {
  if (claimedAt !== null && user.server.now() < claimedAt + CLAIM_MS)
    throw new AppError('chat.action.underWay');
  return change;
}

/** Returns the action as it was before the change. */
function changeAction(
  user: UserScope,
  { messageId, index }: Card,
  decide: (action: ChatAction) => Partial<ChatAction> | null,
): Promise<ChatAction> {
  return user.transact(async (transaction) => {
    const { actions } = await transaction.require('chatMessages', messageId);
    const action = actions[index];
    if (!action) throw new AppError('errors.notFound');
    const change = decide(action);
    actions[index] = { ...action, ...change };
    if (change) transaction.update('chatMessages', messageId, { actions });
    return action;
  });
}
