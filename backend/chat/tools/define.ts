import type { Query } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { CollectionName } from '@/constants/collections';

import { foundIn, type Found } from '../../records/found';
import { firstAndTotal } from '../../records/queries';
import type { UserScope } from '../../records/user-scope';

export const MOST_RESULTS = 12;

export interface Results {
  found: Found[];
  /** How many records match, where `found` may be only the first of them. */
  total?: number;
}

/** Something that the model may look up. No tool acts for the user. */
export interface ChatTool {
  description: string;
  input: z.ZodObject;
  run: (user: UserScope, input: Record<string, unknown>) => Promise<Results>;
}

export function defineTool<Input extends z.ZodObject>(
  description: string,
  input: Input,
  run: (user: UserScope, input: z.output<Input>) => Promise<Results>,
): ChatTool {
  return { description, input, run: run as ChatTool['run'] };
}

export async function firstOf(
  user: UserScope,
  collection: CollectionName,
  narrow: (query: Query) => Query,
): Promise<Required<Results>> {
  const { first, total } = await firstAndTotal(user, collection, MOST_RESULTS, narrow);
  return { found: foundIn(collection, first), total };
}
