import { z } from 'zod';

import type { CollectionName } from '@/constants/collections';

import type { Found } from '../../records/found';
import type { UserScope } from '../../records/user-scope';
import { searchMemory } from '../../search/search';
import { defineTool, MOST_RESULTS, type ChatTool } from './define';

export async function search(
  user: UserScope,
  query: string,
  collections: CollectionName[],
  most: number,
): Promise<Found[]> {
  return (await searchMemory(user, query, collections)).slice(0, most) as Found[];
}

/** Every pillar searches notes, documents and conversations, besides its own records. */
export function searchTool(...own: CollectionName[]): ChatTool {
  return defineTool(
    `Searches memos, documents, attached files, ${own.join(', ')}. Every word must match, so give one or two.`,
    z.object({ query: z.string() }),
    async (user, { query }) => ({
      found: await search(user, query, ['notes', 'chatMessages', ...own], MOST_RESULTS),
    }),
  );
}
