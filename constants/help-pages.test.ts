import { expect, test } from 'vitest';

import { createTexts } from '@/locales';

import { helpPages } from './help-pages';
import { localeCodes } from './locales';

test.each(localeCodes)('the help pages in %s name only labels that the app has', (locale) => {
  const texts = createTexts(locale);
  const labels = helpPages.flatMap(
    (page) =>
      texts.getResource(locale, 'translation', `help.${page}.text`).match(/(?<=\$t\()[^)]+/g) ?? [],
  );
  expect(labels).not.toEqual([]);
  expect(
    labels.filter((key) => typeof texts.getResource(locale, 'translation', key) !== 'string'),
  ).toEqual([]);
});
