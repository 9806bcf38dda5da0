import { htmlEscape } from 'escape-goat';

import { AppError } from '@/domain/app-error';
import type { ListedFeed } from '@/types/feed';

import { decodeText } from '../decode-text';
import { plainText } from './reader/plain-text';
import { findAll, parseXml } from './reader/xml';

/** Every feed of an OPML file, at any depth and in file order. */
export function readOpml(bytes: Buffer): ListedFeed[] {
  const document = parseXml(decodeText(bytes));
  if (findAll(document, ['opml']).length === 0) throw new AppError('feeds.errors.notOpml');
  return findAll(document, ['outline']).flatMap(({ attributes: { xmlurl, title, text } }) => {
    const url = xmlurl?.trim();
    return url ? { url, title: plainText(title || text || url) } : [];
  });
}

export function writeOpml(feeds: readonly ListedFeed[]): string {
  const outlines = feeds.map(({ title, url }) => {
    const name = htmlEscape(title);
    return `    <outline type="rss" text="${name}" title="${name}" xmlUrl="${htmlEscape(url)}"/>`;
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    '  <head><title>Dayward</title></head>',
    '  <body>',
    ...outlines,
    '  </body>',
    '</opml>\n',
  ].join('\n');
}
