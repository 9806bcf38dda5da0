import { expect, test } from 'vitest';

import { readOpml, writeOpml } from '../opml';
import { readFeed } from '.';
import { readDate } from './dates';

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

test.each([
  ['2027-01-07T10:00:00', '2027-01-07T10:00:00Z'],
  ['2027-01-07 10:00:00 +0100', '2027-01-07T09:00:00Z'],
  ['Thu, 07 Jan 2027 10:00:00 CET', '2027-01-07T09:00:00Z'],
  ['Wed, 07 Jul 2027 10:00:00 CEST', '2027-07-07T08:00:00Z'],
  ['Thu, 07 Jan 2027 10:00:00', '2027-01-07T10:00:00Z'],
  ['Thu, 07 Jan 2027', '2027-01-07T00:00:00Z'],
  ['Thursday, 7 January 2027 10:00:00 +0530', '2027-01-07T04:30:00Z'],
  ['Thu Jan 07 10:00:00 +0000 2027', '2027-01-07T10:00:00Z'],
  ['Thu Jan 07 2027 10:00:00 GMT+0100 (CET)', '2027-01-07T09:00:00Z'],
  ['January 7, 2027 3:15 PM EST', '2027-01-07T20:15:00Z'],
  ['Do, 07 Okt 2027 10:00:00 +0200', '2027-10-07T08:00:00Z'],
  ['dim., 07 févr. 2027 10:00:00 +0100', '2027-02-07T09:00:00Z'],
  ['07.01.2027 10:00', '2027-01-07T10:00:00Z'],
  ['01/02/2027', null],
  ['soon', null],
])('the date "%s" is %s', (written, instant) => {
  expect(readDate(written)).toBe(instant && Date.parse(instant));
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
