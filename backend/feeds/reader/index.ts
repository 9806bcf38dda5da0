import { Parser } from 'htmlparser2';

import { decodeText } from '../../decode-text';
import { webLink, type FeedDocument } from './entry';
import { readJsonFeed } from './json-feed';
import { readXmlFeed } from './xml-feed';

/** A file, with its address and headers if it was fetched. */
interface Download {
  body: Buffer;
  url?: string;
  headers?: Record<string, string | undefined>;
}

const FEED_TYPE = /(rss|atom|rdf)\+xml|feed\+json/i;
const FEED_PATH = /[/.](feed|rss|atom)(\.xml|\/)?$/i;
const BLANKS = Buffer.from(' \t\r\n');
const PAGE_CHARACTERS = 300_000;

function textOf({ body, headers }: Download): string {
  // Templates leave blank lines above the XML declaration, which counts only at the start.
  const start = body.findIndex((byte) => !BLANKS.includes(byte));
  return decodeText(
    body.subarray(start),
    /charset="?([\w-]+)/i.exec(headers?.['content-type'] ?? '')?.[1],
  );
}

/** Reads RSS, Atom, RDF or JSON Feed. Null for anything else. */
export function readFeed(download: Download): FeedDocument | null {
  // Neither XML nor JSON allows control characters, but text pasted into an article brings them.
  const text = textOf(download).replace(/[^\P{Cc}\x7f-\x9f]/gu, ' ');
  return /^\s*\{/.test(text) ? readJsonFeed(text, download.url) : readXmlFeed(text, download.url);
}

/** The feeds that a web page announces, and then its links that look like one. */
export function feedLinksOn(download: Download): string[] {
  const announced: string[] = [];
  const linked: string[] = [];
  new Parser({
    onopentag(name, { href = '', type = '' }) {
      if (name === 'link' && FEED_TYPE.test(type)) announced.push(href);
      if (name === 'a' && FEED_PATH.test(href)) linked.push(href);
    },
  }).end(textOf(download).slice(0, PAGE_CHARACTERS));
  return [...announced, ...linked].flatMap((href) => webLink(href, download.url) ?? []);
}
