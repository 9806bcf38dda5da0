import { expect, test } from 'vitest';

import { inspect as inspectCountries } from '@/dev/inspect/kinds/countries';
import { inspect as inspectFeed } from '@/dev/inspect/kinds/feed';
import { inspect as inspectOpml } from '@/dev/inspect/kinds/opml';

import { sampleFile, sampleJson } from '../support/samples';

test.each(Object.entries(sampleJson('feeds', 'expected.json')))('feed %s', (file, expected) => {
  const entries = inspectFeed(sampleFile('feeds', file));
  const [{ title, link, publishedAt }] = entries;
  expect({
    items: entries.length,
    first: { title, link, publishedAt },
    withCoordinates: entries.filter(({ lat }) => lat !== null).length,
  }).toEqual(expected);
});

test.each(Object.entries(sampleJson('opml', 'expected.json')))('OPML %s', (file, { urls }) => {
  expect(inspectOpml(sampleFile('opml', file))).toEqual(urls);
});

test('the first country is right for 75% of articles, and wrong for at most 3%', () => {
  const verdicts = ['geovirus', 'geowebnews', 'tr-news'].flatMap((name) => {
    const file = sampleFile('places', `${name}.jsonl`);
    const rows = file.toString().trim().split('\n');
    return inspectCountries(file).map(
      ([first], row) => first && JSON.parse(rows[row]).countries.includes(first),
    );
  });
  const share = (verdict) => verdicts.filter((each) => each === verdict).length / verdicts.length;
  expect(share(true)).toBeGreaterThanOrEqual(0.75);
  expect(share(false)).toBeLessThanOrEqual(0.03);
});
