import { z } from 'zod';

import { countriesNamedIn } from '@/backend/feeds/countries';

import { readJsonLines } from '../json-lines';

const rowSchema = z
  .object({ title: z.string().nullish(), summary: z.string().nullish() })
  .refine((row) => 'title' in row || 'summary' in row, 'expected a title or a summary');

export function inspect(bytes: Buffer): string[][] {
  return readJsonLines(bytes, rowSchema).map(({ title, summary }) =>
    countriesNamedIn({ title: title ?? '', summary: summary ?? '' }),
  );
}
