import { decodeBuffer } from 'encoding-sniffer';
import { z } from 'zod';

import { resolveDueDate } from '@/domain/due-dates/resolve';
import { instantAt, isTimeZone } from '@/domain/local-time';
import { spotPromises } from '@/domain/promises/spot';

import type { InspectOptions } from '..';

const rowSchema = z.object({
  text: z.string(),
  writtenAt: z
    .union([z.int(), z.iso.datetime({ offset: true, local: true }), z.iso.date()], {
      error: 'expected an ISO date or time, or epoch milliseconds',
    })
    .nullish(),
  zone: z.string().refine(isTimeZone, 'expected a time zone such as Europe/Paris').nullish(),
});
type Row = z.infer<typeof rowSchema>;

function readRow(line: string, number: number): Row {
  try {
    return rowSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : 'it is not JSON.';
    throw new Error(`Line ${number} cannot be read: ${reason}`);
  }
}

/** A time without an offset is on the clock of the row's zone. */
function instantOf(writtenAt: Row['writtenAt'], zone: string): number {
  if (typeof writtenAt !== 'string') return writtenAt ?? Date.now();
  const [date = '', time = '12:00'] = writtenAt.split('T');
  return /[Z+-]/.test(time) ? Date.parse(writtenAt) : instantAt(date, time.slice(0, 5), zone);
}

export function inspect(
  bytes: Buffer,
  options: InspectOptions = {},
): { promise: boolean; dueAt: string | null }[] {
  const lines = decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).split(/\r\n?|\n/);
  return lines.flatMap((line, index) => {
    if (!line.trim()) return [];
    const row = readRow(line, index + 1);
    const zone = row.zone ?? options.zone ?? 'UTC';
    const spotted = spotPromises(row.text);
    const phrase = spotted.find(({ duePhrase }) => duePhrase)?.duePhrase;
    const dueAt = resolveDueDate(phrase, instantOf(row.writtenAt, zone), zone);
    return {
      promise: spotted.length > 0,
      dueAt: dueAt === null ? null : new Date(dueAt).toISOString(),
    };
  });
}
