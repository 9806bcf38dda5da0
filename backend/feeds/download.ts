import { limits } from '@/constants/limits';
import { SECOND } from '@/constants/time';
import { AppError } from '@/domain/app-error';

import { dial, type DialResponse } from '../dialler/dial';
import type { Server } from '../server';
import type { FeedDocument } from './reader/entry';

export interface FetchedFeed {
  response: DialResponse;
  document: FeedDocument;
}

const ACCEPT =
  'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8';
const USUAL_PATHS = ['/feed', '/rss', '/feed.xml', '/rss.xml', '/atom.xml', '/index.xml'];
const LINKS_TRIED = 3;

export function download(
  { addresses }: Server,
  url: string,
  headers: Record<string, string> = {},
  timeoutMs?: number,
): Promise<DialResponse> {
  return dial(addresses, {
    url,
    timeoutMs,
    maxBytes: limits.feedBytes,
    headers: { accept: ACCEPT, ...headers },
  });
}

function checkStatus({ status }: DialResponse): void {
  if (status < 300) return;
  if (status === 404 || status === 410) throw new AppError('feeds.errors.gone');
  if (status === 401 || status === 403) throw new AppError('feeds.errors.refused');
  if (status === 429) throw new AppError('feeds.errors.throttled');
  throw new AppError('feeds.errors.serverFault', { status });
}

/** The feed in a response, or else an AppError that says what came instead. */
export async function feedIn(response: DialResponse): Promise<FetchedFeed> {
  checkStatus(response);
  const document = (await import('./reader')).readFeed(response);
  if (!document) throw new AppError('feeds.errors.notAFeed');
  return { response, document };
}

/** The feed at an address, or the feed of the site that is there. */
export async function findFeed(server: Server, url: string): Promise<FetchedFeed> {
  const [page, reader] = await Promise.all([download(server, url), import('./reader')]);
  checkStatus(page);
  const document = reader.readFeed(page);
  if (document) return { response: page, document };

  const linked = [...new Set(reader.feedLinksOn(page))].slice(0, LINKS_TRIED);
  const usual = USUAL_PATHS.map((path) => new URL(path, page.url).href);
  for (const candidates of [linked, usual]) {
    const attempts = candidates.map((candidate) =>
      download(server, candidate, {}, 8 * SECOND)
        .then(feedIn)
        .catch(() => null),
    );
    for (const attempt of attempts) {
      const found = await attempt;
      if (found) return found;
    }
  }
  throw new AppError('feeds.errors.noFeedFound');
}
