import { readFeed } from '@/backend/feeds/reader';
import { AppError } from '@/domain/app-error';

import { isoTime } from '../iso-time';

export function inspect(body: Buffer): object[] {
  const feed = readFeed({ body });
  if (!feed) throw new AppError('feeds.errors.notAFeed');
  return feed.entries.map(({ title, link, publishedAt, lat, lng }) => ({
    title,
    link,
    publishedAt: isoTime(publishedAt),
    lat,
    lng,
  }));
}
