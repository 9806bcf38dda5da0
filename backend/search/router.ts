import { z } from 'zod';

import type { SearchHit } from '@/domain/search/hit';
import { searchedCollections } from '@/domain/search/sources';

import { router, userProcedure } from '../trpc/procedures';
import { searchMemory } from './search';

export const searchRouter = router({
  find: userProcedure
    .input(
      z.object({ text: z.string(), collections: z.array(z.enum(searchedCollections)).optional() }),
    )
    .query(async ({ ctx, input }): Promise<SearchHit[]> => {
      const hits = await searchMemory(ctx.user, input.text, input.collections);
      return hits.map(({ record: _record, ...hit }) => hit);
    }),
});
