import type { DocumentReference } from 'firebase-admin/firestore';

import { DAY, MINUTE, SECOND } from '@/constants/time';
import type { Problem } from '@/domain/app-error';
import type { Feed } from '@/types/feed';

import { derivedId } from '../keys';
import type { UserScope } from '../records/user-scope';

export const SYNC_EVERY = 30 * MINUTE;
export const SOURCES = 'feedSources';

/** What the server remembers of one address of a feed. "Current events" has several. */
export interface SourceState {
  feedId: string;
  /** The address to fetch, after any permanent redirect. */
  url: string;
  /** The conditional headers for the next request. */
  validators: Record<string, string>;
  /** The keywords of the last successful sync. Null until there has been one. */
  keywords: string[] | null;
  /** The fingerprint of each item in that sync by its id, as JSON so that it is not indexed. */
  fingerprints: string;
  failure: { problem: Problem; count: number; backOffUntil: number; barredUntil: number } | null;
}

export interface Source {
  document: DocumentReference;
  state: SourceState;
}

export function currentEventsUrls({ server, profile }: UserScope): string[] {
  const lists = server.settings.CURRENT_EVENTS;
  return lists[profile.locale] ?? lists.en ?? [];
}

export async function sourcesOf(user: UserScope, feed: Feed): Promise<Source[]> {
  return Promise.all(
    (feed.url ? [feed.url] : currentEventsUrls(user)).map(async (url) => {
      const document = user
        .privateCollection(SOURCES)
        .doc(feed.url ? feed.id : derivedId(feed.id, url));
      const stored = (await document.get()).data() as SourceState | undefined;
      const unsynced = { validators: {}, keywords: null, fingerprints: '{}', failure: null };
      return { document, state: stored ?? { feedId: feed.id, url, ...unsynced } };
    }),
  );
}

/** Each failure in a row doubles the pause. Retry-After is seconds or a date. Both end within a day. */
export function nextFailure(
  { failure }: SourceState,
  { code, params = {} }: Problem,
  retryAfter: string | undefined,
  now: number,
): SourceState['failure'] {
  const count = (failure?.count ?? 0) + 1;
  const asked = Number(retryAfter) * SECOND || Date.parse(retryAfter ?? '') - now || 0;
  return {
    problem: { code, params },
    count,
    backOffUntil: now + Math.min(SYNC_EVERY * 2 ** (count - 1), DAY),
    barredUntil: now + Math.min(asked, DAY),
  };
}
