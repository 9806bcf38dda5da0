import { MINUTE } from '@/constants/time';
import type { Brief } from '@/types/brief';

import { RETRY_GAP_MS } from './timing';

/** By then the work has ended or been tried again. */
const ABANDONED_AFTER_MS = RETRY_GAP_MS + 5 * MINUTE;

/** A brief whose request died is still stored as pending, and must not look busy for ever. */
export function statusOf({ status, createdAt }: Brief, now: number): Brief['status'] {
  return status === 'pending' && now - createdAt > ABANDONED_AFTER_MS ? 'failed' : status;
}

export function newestFirst(briefs: readonly Brief[]): Brief[] {
  return [...briefs].sort((a, b) => (b.asOf ?? b.createdAt) - (a.asOf ?? a.createdAt));
}

export function latestBrief(briefs: readonly Brief[]): Brief | undefined {
  return newestFirst(briefs)[0];
}
