import { Query } from 'firebase-admin/firestore';
import { afterEach, expect } from 'vitest';

import { missingIndex } from './missing-index';

// The emulator runs any query, so every query that a test causes is held against the index file.
const missing = new Set<string>();
const { toProto } = Query.prototype;
Query.prototype.toProto = function (...args) {
  const request = toProto.apply(this, args);
  const index = missingIndex(request.structuredQuery);
  if (index) missing.add(index);
  return request;
};

afterEach(() => {
  const found = [...missing];
  missing.clear();
  expect(found, 'indexes that firestore.indexes.json lacks').toEqual([]);
});
