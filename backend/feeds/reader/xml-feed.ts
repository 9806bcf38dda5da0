import { readDate } from '../../read-date';
import { webLink, type FeedDocument, type FeedEntry } from './entry';
import { plainText } from './plain-text';
import { findAll, localName, parseXml, type XmlElement } from './xml';

/** A "<" that opens no tag, as in "x <5". CDATA sections and comments are matched to be skipped. */
const STRAY_BRACKET = /<!\[CDATA\[.*?(?:\]\]>|$)|<!--.*?(?:-->|$)|<(?![!?]|\/?[a-zA-Z_][^<>]*>)/gs;

const TITLES = ['title', 'dc:title', 'media:title'];
const SUMMARIES = [
  'description',
  'summary',
  'dc:description',
  'content',
  'content:encoded',
  'media:description',
  'itunes:summary',
];
const DATES = ['pubdate', 'published', 'issued', 'date', 'updated', 'modified', 'created'];

/** Reads RSS, RDF or Atom. Null for any other text. */
export function readXmlFeed(text: string, url?: string): FeedDocument | null {
  const document = parseXml(text.replace(STRAY_BRACKET, (part) => (part === '<' ? '&lt;' : part)));
  const [root] = findAll(document, ['rss', 'rdf', 'feed']);
  const channel = root && (localName(root) === 'feed' ? root : findAll(root, ['channel'])[0]);
  if (!root || !channel) return null;
  const rootBase = baseOf(root, url ?? linkOf(channel, null));
  const base = channel === root ? rootBase : baseOf(channel, rootBase);
  return {
    title: textOf(channel, TITLES),
    entries: findAll(root, ['item', 'entry'])
      .filter((entry) => prefixOf(entry) === prefixOf(channel))
      .map((entry) => readEntry(entry, baseOf(entry, base))),
  };
}

function readEntry(entry: XmlElement, base: string | null): FeedEntry {
  const [guid] = [...fields(entry, 'guid'), ...fields(entry, 'id')];
  const id = (guid?.content ?? entry.attributes['rdf:about'])?.trim() || null;
  return {
    guid: id,
    title: textOf(entry, TITLES) || null,
    link: linkOf(entry, base) ?? (guid?.attributes.ispermalink === 'false' ? null : webLink(id)),
    summary: textOf(entry, SUMMARIES),
    publishedAt: dateOf(entry),
    ...coordinatesOf(entry),
  };
}

function prefixOf({ name }: XmlElement): string {
  return name.slice(0, name.indexOf(':') + 1);
}

/** A name without a prefix takes its parent's, for files that prefix every element. */
function fields(parent: XmlElement, name: string): XmlElement[] {
  const fullName = name.includes(':') ? name : prefixOf(parent) + name;
  return parent.children
    .flatMap((child) => (child.name === 'media:group' ? child.children : child))
    .filter((child) => child.name === fullName);
}

function textOf(parent: XmlElement, names: string[]): string {
  for (const name of names) {
    for (const { content, attributes } of fields(parent, name)) {
      const text = plainText(content, attributes.type?.includes('html'));
      if (text) return text;
    }
  }
  return '';
}

function baseOf({ attributes }: XmlElement, outer: string | null): string | null {
  return webLink(attributes['xml:base'], outer) ?? outer;
}

function linkOf(parent: XmlElement, base: string | null): string | null {
  const links = [...fields(parent, 'link'), ...fields(parent, 'atom:link')].filter(
    ({ attributes: { rel = 'alternate' } }) => rel === 'alternate',
  );
  const pages = links.filter(({ attributes: { type = 'html' } }) => type.includes('html'));
  for (const link of [...pages, ...links]) {
    const address = webLink(link.attributes.href ?? link.content, baseOf(link, base));
    if (address) return address;
  }
  return null;
}

function dateOf({ children }: XmlElement): number | null {
  for (const name of DATES) {
    const date = readDate(children.find((child) => localName(child) === name)?.content);
    if (date !== null) return date;
  }
  return null;
}

/** A GeoRSS point, simple or in GML, or else a W3C latitude and longitude. */
function coordinatesOf(entry: XmlElement): Pick<FeedEntry, 'lat' | 'lng'> {
  const value = (...names: string[]): string | undefined =>
    findAll(entry, names)
      .find(({ children }) => children.length === 0)
      ?.content.trim();
  const point = value('point', 'pos');
  const pair = point
    ? point.split(/\s/.test(point) ? /\s*,?\s+/ : ',')
    : [value('lat'), value('long', 'lon')];
  const [lat = NaN, lng = NaN] = pair.map((part) => (part ? Number(part.replace(',', '.')) : NaN));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : { lat: null, lng: null };
}
