import { z } from 'zod';

import { collectionNames } from '@/constants/collections';
import { localeCodes } from '@/constants/locales';

/** Milliseconds since 1970, UTC. */
export const instant = z.int();
export const recordId = z
  .string()
  .min(1)
  .max(200)
  .regex(/^[^/]+$/);
export const localDate = z.string().regex(/^[0-9]{4}-[0-9]{2}-[0-9]{2}$/);
export const clockTime = z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/);
export const emailAddress = z.string().max(254);
export const localeSchema = z.enum(localeCodes);

/** Points at the record that a sentence, alert or search result rests on. */
export const sourceRefSchema = z.object({ collection: z.enum(collectionNames), id: recordId });
export type SourceRef = z.infer<typeof sourceRefSchema>;

/** A record as it is read: its own fields, its identity and the server's time of its last change. */
export type Stored<Schema extends z.ZodObject> = z.output<Schema> & {
  id: string;
  userId: string;
  changedAt: number;
};
