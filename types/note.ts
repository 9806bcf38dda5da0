import { z } from 'zod';

import { instant, type Stored } from './common';
import { defineCollection } from './define-collection';

/** A queued edit holds the note twice, and must fit a 1 MB row at three bytes a character. */
export const noteLimits = {
  titleCharacters: 200,
  bodyCharacters: 50_000,
  versions: 50,
  historyBytes: 320_000,
} as const;

const versionSchema = z.object({
  body: z.string(),
  savedAt: instant,
  /** It lost to an edit made at the same time on another device. */
  fromConflict: z.literal(true).optional(),
});
export type NoteVersion = z.infer<typeof versionSchema>;

export const noteSchema = z.object({
  kind: z.enum(['memo', 'scribe']),
  title: z.string().max(noteLimits.titleCharacters).default(''),
  /** Plain text in a memo, HTML in a Scribe document. */
  body: z.string().max(noteLimits.bodyCharacters).default(''),
  /** Newest first. */
  versions: z.array(versionSchema).max(noteLimits.versions).default([]),
  updatedAt: instant,
});
export type Note = Stored<typeof noteSchema>;
export type NoteKind = Note['kind'];

export const notes = defineCollection({
  schema: noteSchema,
  owner: { create: true, remove: true, fields: ['kind', 'title', 'body', 'versions', 'updatedAt'] },
});
