import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { collectionNames } from '@/constants/collections';
import { DELETE_WORD } from '@/constants/privacy';
import { recordId } from '@/types/common';

import { recordOf } from '../records/read';
import { router, tokenProcedure, userProcedure } from '../trpc/procedures';
import { beginDeletion, finishDeletion } from './deletion';

const PAGE_RECORDS = 2_000;
/** Well inside a function's 32 MB reply, even at three bytes a character. */
const PAGE_CHARACTERS = 4_000_000;

export const privacyRouter = router({
  /** Takes only a token, so that it can be called again after the profile has gone. */
  deleteAll: tokenProcedure
    .input(z.object({ confirmation: z.literal(DELETE_WORD) }))
    .mutation(async ({ ctx: { server, token } }) => {
      await beginDeletion(server, token.uid);
      await finishDeletion(server, token.uid);
    }),

  exportPage: userProcedure
    .input(z.object({ collection: z.enum(collectionNames), after: recordId.nullable() }))
    .query(
      async ({
        ctx: { user },
        input: { collection, after },
      }): Promise<{ records: object[]; next: string | null }> => {
        if (collection === 'users') return { records: [user.profile], next: null };
        const ordered = user
          .collection(collection)
          .orderBy(FieldPath.documentId())
          .limit(PAGE_RECORDS);
        const { docs } = await (after ? ordered.startAfter(after) : ordered).get();
        const records: object[] = [];
        let characters = 0;
        for (const [index, document] of docs.entries()) {
          const record = recordOf(collection, document);
          if (record) records.push(record);
          characters += JSON.stringify(record).length;
          if (characters > PAGE_CHARACTERS || index === PAGE_RECORDS - 1)
            return { records, next: document.id };
        }
        return { records, next: null };
      },
    ),
});
