import { z } from 'zod';

import { readDate } from '../../read-date';
import { jsonText } from '../../setting-types';
import { webLink, type FeedDocument } from './entry';
import { plainText } from './plain-text';

const text = z.string().catch('');

const itemSchema = z.object({
  id: z.union([z.string(), z.number()]).catch(''),
  title: text,
  url: text,
  external_url: text,
  summary: text,
  content_text: text,
  content_html: text,
  date_published: text,
  date_modified: text,
});

const jsonFeedSchema = jsonText.pipe(
  z.object({
    version: z.string().includes('jsonfeed.org'),
    title: text,
    home_page_url: text,
    items: z.array(itemSchema.nullable().catch(null)),
  }),
);

/** Reads JSON Feed. Null for any other text. */
export function readJsonFeed(json: string, url?: string): FeedDocument | null {
  const { data: feed } = jsonFeedSchema.safeParse(json);
  if (!feed) return null;
  const base = url ?? webLink(feed.home_page_url);
  return {
    title: plainText(feed.title),
    entries: feed.items
      .filter((item) => item !== null)
      .map((item) => ({
        guid: String(item.id) || null,
        title: plainText(item.title) || null,
        link: webLink(item.url, base) ?? webLink(item.external_url, base),
        summary: plainText(item.summary || item.content_text || item.content_html),
        publishedAt: readDate(item.date_published) ?? readDate(item.date_modified),
        lat: null,
        lng: null,
      })),
  };
}
