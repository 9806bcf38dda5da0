import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { openStatuses } from '@/domain/commitments';

import { defineTool, firstOf, MOST_RESULTS } from './define';

const directions = { user_owes: ['owe'], owed_to_user: ['owed'], both: ['owe', 'owed'] };

export const listCommitments = defineTool(
  'Lists open commitments (promises), the earliest due first.',
  z.object({
    direction: z.enum(['user_owes', 'owed_to_user', 'both']).default('both'),
    overdueOnly: z.boolean().default(false),
  }),
  async (user, { direction, overdueOnly }) => {
    const open = (all: Query): Query =>
      all.where('status', 'in', openStatuses).where('direction', 'in', directions[direction]);
    const dueBefore = overdueOnly ? user.server.now() : Number.MAX_SAFE_INTEGER;
    const [dated, undated] = await Promise.all([
      firstOf(user, 'commitments', (all) =>
        open(all).where('dueAt', '<', dueBefore).orderBy('dueAt'),
      ),
      overdueOnly
        ? { found: [], total: 0 }
        : firstOf(user, 'commitments', (all) => open(all).where('dueAt', '==', null)),
    ]);
    return {
      found: [...dated.found, ...undated.found].slice(0, MOST_RESULTS),
      total: dated.total + undated.total,
    };
  },
);

export const listDrafts = defineTool(
  "Lists the mail drafts that wait for the user's approval or failed to send.",
  z.object({}),
  (user) => firstOf(user, 'drafts', (all) => all.where('status', 'in', ['pending', 'failed'])),
);

export const listMail = defineTool(
  'Lists the newest mail: all of it, or only what waits for an answer from the user.',
  z.object({ waitingOnly: z.boolean().default(true) }),
  (user, { waitingOnly }) =>
    firstOf(user, 'messages', (all) =>
      (waitingOnly ? all.where('state', '==', 'waiting') : all).orderBy('receivedAt', 'desc'),
    ),
);
