import { expect, test } from 'vitest';

import { missingIndex } from '../support/missing-index';

const field = (fieldPath) => ({ field: { fieldPath } });
const query = (filters, ...orderBy) => ({
  from: [{ collectionId: 'messages' }],
  where: {
    compositeFilter: {
      filters: Object.entries(filters).map(([name, op]) => ({
        fieldFilter: { ...field(name), op },
      })),
    },
  },
  orderBy: orderBy.map((name) => ({ ...field(name), direction: 'DESCENDING' })),
});
const declared = {
  indexes: [
    {
      collectionGroup: 'messages',
      fields: [
        { fieldPath: 'state', order: 'ASCENDING' },
        { fieldPath: 'at', order: 'DESCENDING' },
      ],
    },
  ],
  fieldOverrides: [{ collectionGroup: 'messages', fieldPath: 'text', indexes: [] }],
};

test.each([
  [query({ state: 'EQUAL', folder: 'IN' }), null],
  [query({ at: 'LESS_THAN' }, 'at'), null],
  [query({ state: 'EQUAL' }, 'at'), null],
  [query({ state: 'EQUAL', at: 'LESS_THAN' }), 'messages: state ASCENDING, at ASCENDING'],
  [query({ people: 'ARRAY_CONTAINS' }, 'at'), 'messages: people CONTAINS, at DESCENDING'],
  [query({ text: 'EQUAL' }), 'messages: text is exempt from indexing'],
])(
  'the check that runs after every test knows which index query %# lacks',
  (structured, lacking) => {
    expect(missingIndex(structured, declared)).toBe(lacking);
  },
);
