import { isDeepStrictEqual } from 'node:util';

import { AppError, problemOf } from '@/domain/app-error';
import type { Feed } from '@/types/feed';
import type { SignalItem } from '@/types/signal';

import type { DialResponse } from '../dialler/dial';
import { derivedId } from '../keys';
import { logFailure } from '../log';
import type { UserScope } from '../records/user-scope';
import { download, feedIn, type FetchedFeed } from './download';
import { matchingItems, nameOf, type Item } from './items';
import { nextFailure, type Source, type SourceState } from './sources';

export interface SyncOptions {
  /** The user asked, so a pause after errors does not apply. A server's Retry-After still does. */
  requested?: boolean;
  /** What was fetched a moment ago, when the feed was added. */
  fetched?: FetchedFeed;
}

/** What one address brought. Nothing of it has been written yet. */
export interface Harvest {
  source: Source;
  next: SourceState;
  /** New and edited items. The new ones have no story yet. */
  signals: SignalItem[];
  /** The ids of those that are of high priority for the first time since an earlier sync. */
  urgentIds: string[];
}

/** Null while the address is not to be asked. */
export async function harvest(
  user: UserScope,
  feed: Feed,
  source: Source,
  { requested, fetched }: SyncOptions,
): Promise<Harvest | null> {
  const { state } = source;
  const { barredUntil = 0, backOffUntil = 0 } = state.failure ?? {};
  const now = user.server.now();
  if (now < barredUntil || (now < backOffUntil && !requested)) return null;

  const nothing = { source, signals: [], urgentIds: [] };
  let found = fetched;
  let response: DialResponse | undefined;
  try {
    if (!found) {
      const sameKeywords = isDeepStrictEqual(state.keywords, feed.keywords);
      response = await download(user.server, state.url, sameKeywords ? state.validators : {});
      if (response.status === 304)
        return { ...nothing, next: { ...state, url: response.permanentUrl, failure: null } };
      found = await feedIn(response);
    }
  } catch (error) {
    if (!(error instanceof AppError)) logFailure('feed reader', error);
    const failure = nextFailure(state, problemOf(error), response?.headers['retry-after'], now);
    return { ...nothing, next: { ...state, failure } };
  }
  return changesIn(user, feed, source, found);
}

async function changesIn(
  user: UserScope,
  feed: Feed,
  source: Source,
  fetched: FetchedFeed,
): Promise<Harvest> {
  const { state } = source;
  const now = user.server.now();
  const items = matchingItems(fetched.document.entries, feed.keywords, source.document.id);
  const before = JSON.parse(state.fingerprints) as Record<string, string>;
  const fingerprints = Object.fromEntries(items.map((item) => [item.id, fingerprintOf(item)]));
  const changed = items.filter(({ id }) => before[id] !== fingerprints[id]);
  const mayBeStored = state.keywords ? changed.map(({ id }) => id) : [];
  const stored = new Map((await user.getMany('signals', mayBeStored)).map((old) => [old.id, old]));
  const { countriesNamedIn } = await import('./countries');

  const signals = changed.map((item, place): SignalItem => {
    const old = stored.get(item.id);
    // Counting down keeps undated items in the order of the file.
    const foundAt = old?.foundAt ?? now - place;
    return {
      ...item,
      userId: user.uid,
      changedAt: now,
      feedId: feed.id,
      storyId: old?.storyId ?? '',
      sourceName: nameOf(fetched),
      foundAt,
      publishedAt: item.publishedAt && item.publishedAt <= now ? item.publishedAt : foundAt,
      countries: countriesNamedIn(item),
    };
  });
  const isRoutine = isDeepStrictEqual(state.keywords, feed.keywords);
  const isUrgent = ({ id, priority }: SignalItem): boolean =>
    isRoutine && priority === 'high' && !before[id]?.startsWith('high');
  return {
    source,
    signals,
    urgentIds: signals.filter(isUrgent).map(({ id }) => id),
    next: {
      feedId: feed.id,
      url: fetched.response.permanentUrl,
      validators: validatorsOf(fetched.response),
      keywords: feed.keywords,
      fingerprints: JSON.stringify(fingerprints),
      failure: null,
    },
  };
}

/** Some feeds stamp every item anew at each request, so a date alone is no change. */
function fingerprintOf({ publishedAt: _, ...item }: Item): string {
  return `${item.priority} ${derivedId(JSON.stringify(item)).slice(-8)}`;
}

function validatorsOf({ headers }: DialResponse): Record<string, string> {
  const { etag, 'last-modified': modified } = headers;
  return {
    ...(etag && { 'if-none-match': etag }),
    ...(modified && { 'if-modified-since': modified }),
  };
}
