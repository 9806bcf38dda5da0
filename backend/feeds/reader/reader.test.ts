import { expect, test } from 'vitest';

import { readOpml, writeOpml } from '../opml';
import { readFeed } from '.';

function entriesOf(items: string) {
  const body = Buffer.from(`<rss><channel><title>T</title>${items}</channel></rss>`);
  return readFeed({ body, url: 'https://example.com/news/feed.xml' }).entries;
}

test.each([
  ['R&D up \x0b 5 & more', 'R&D up 5 & more'],
  ['Rates <5% and a<b here', 'Rates <5% and a<b here'],
  ['Caf&eacute; &amp;amp; bar', 'Café & bar'],
  ['<![CDATA[A <b>bold</b> move]]>', 'A bold move'],
  ['Why Vec&lt;T&gt; is fast', 'Why Vec<T> is fast'],
  ['One<br>two', 'One two'],
])('the title %j loses neither itself nor its neighbours', (written, title) => {
  expect(
    entriesOf(
      `<item><title>${written}</title><link>a?b=1&copy=2</link></item><item><title>Next</title></item>`,
    ),
  ).toMatchObject([{ title, link: 'https://example.com/news/a?b=1&copy=2' }, { title: 'Next' }]);
});

test('only web links are kept, and a summary loses its markup', () => {
  const [entry] = entriesOf(
    '<item><link>javascript:alert(1)</link><description><![CDATA[<p>One</p><script>x()</script><p>Two</p>]]></description></item>',
  );
  expect(entry).toMatchObject({ link: null, title: null, summary: 'One Two' });
});

test.each([
  ['<georss:point>46.9 -7.4</georss:point>', 46.9, -7.4],
  ['<georss:where><gml:Point><gml:pos>46.9 7.4</gml:pos></gml:Point></georss:where>', 46.9, 7.4],
  ['<geo:Point><geo:lat>0</geo:lat><geo:long>7.4</geo:long></geo:Point>', 0, 7.4],
  ['<georss:point>146.9 7.4</georss:point>', null, null],
  ['<geo:lat></geo:lat><geo:long></geo:long>', null, null],
])('coordinates in %s', (written, lat, lng) => {
  expect(entriesOf(`<item>${written}</item>`)).toMatchObject([{ lat, lng }]);
});

test('Atom is read with any prefix, and links follow xml:base', () => {
  const body =
    Buffer.from(`<a:feed xmlns:a="http://www.w3.org/2005/Atom" xml:base="https://example.com/x/">
    <a:entry><a:title type="xhtml"><div>A <em>b</em></div></a:title>
    <a:link rel="edit" href="no"/><a:link href="yes"/></a:entry></a:feed>`);
  expect(readFeed({ body }).entries).toMatchObject([
    { title: 'A b', link: 'https://example.com/x/yes' },
  ]);
});

test('a web page is no feed, and no OPML file', () => {
  const body = Buffer.from('<!doctype html><title>Hello</title>');
  expect(readFeed({ body })).toBeNull();
  expect(() => readOpml(body)).toThrow('feeds.errors.notOpml');
});

test('exported OPML reads back the same', () => {
  const feeds = [{ title: 'R&D <"é">', url: 'https://example.com/?a=1&copy=2' }];
  expect(readOpml(Buffer.from(writeOpml(feeds)))).toEqual(feeds);
});

test("an article's own <meta> tag does not change the feed's encoding", () => {
  const item = `<item><title>Café</title><description><![CDATA[${'Text. '.repeat(9)}<meta charset="latin1">]]></description></item>`;
  expect(entriesOf(item)).toMatchObject([{ title: 'Café' }]);
});

test('a declared encoding holds below blank lines', () => {
  const xml = '\r\n\n<?xml version="1.0" encoding="ISO-8859-1"?><feed><title>Café</title></feed>';
  expect(readFeed({ body: Buffer.from(xml, 'latin1') }).title).toBe('Café');
});
