import { expect, test } from 'vitest';

import { readContactFile } from '@/backend/contacts/import/read-file';

import { sampleFile, sampleJson } from '../support/samples';

test.each(Object.entries(sampleJson('contacts', 'expected.json')))('%s', (file, expected) => {
  const { cards } = readContactFile(sampleFile('contacts', file));
  expect(cards.map(({ name, emails }) => ({ name, emails }))).toEqual(expected);
});
