import { htmlEscape } from 'escape-goat';

export interface RssItem {
  title?: string;
  link?: string;
  guid?: string;
  summary?: string;
  publishedAt?: number;
  /** Latitude and longitude. */
  point?: [number, number];
}

function tag(name: string, text: string | undefined): string {
  return text === undefined ? '' : `<${name}>${htmlEscape(text)}</${name}>`;
}

export function writeRss(name: string, items: readonly RssItem[]): string {
  const entries = items.map(({ title, link, guid, summary, publishedAt, point }) =>
    [
      '<item>',
      tag('title', title),
      tag('link', link),
      tag('guid', guid),
      tag('description', summary),
      tag('pubDate', publishedAt ? new Date(publishedAt).toUTCString() : undefined),
      tag('georss:point', point?.join(' ')),
      '</item>',
    ].join(''),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:georss="http://www.georss.org/georss"><channel>${tag('title', name)}
${entries.join('\n')}
</channel></rss>`;
}
