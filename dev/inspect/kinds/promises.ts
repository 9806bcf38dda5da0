import { tz } from '@date-fns/tz';
import { isValid, parseISO } from 'date-fns';
import { z } from 'zod';

import { resolveDueDate } from '@/domain/due-dates/resolve';
import { isTimeZone } from '@/domain/local-time';
import { spotPromises } from '@/domain/promises/spot';

import type { InspectOptions } from '..';
import { isoTime } from '../iso-time';
import { readJsonLines } from '../json-lines';

const rowSchema = z.object({
  text: z.string(),
  writtenAt: z
    .union([
      z.int(),
      z.string().refine((text) => isValid(parseISO(text)), 'expected an ISO date or time'),
    ])
    .nullish(),
  zone: z.string().refine(isTimeZone, 'expected a time zone such as Europe/Paris').nullish(),
});
type Row = z.infer<typeof rowSchema>;

/** A time without an offset is on the clock of the row's zone. */
function instantOf(writtenAt: Row['writtenAt'], zone: string): number {
  if (typeof writtenAt !== 'string') return writtenAt ?? Date.now();
  return parseISO(writtenAt, { in: tz(zone) }).getTime();
}

export function inspect(
  bytes: Buffer,
  options: InspectOptions = {},
): { promise: boolean; dueAt: string | null }[] {
  return readJsonLines(bytes, rowSchema).map((row) => {
    const zone = row.zone ?? options.zone ?? 'UTC';
    const spotted = spotPromises(row.text);
    const phrase = spotted.find(({ duePhrase }) => duePhrase)?.duePhrase;
    const dueAt = resolveDueDate(phrase, instantOf(row.writtenAt, zone), zone);
    return { promise: spotted.length > 0, dueAt: isoTime(dueAt) };
  });
}
