import { expect, test } from 'vitest';

import { traceOf } from './failure-trace';

test('keeps where an error came from, and nothing of what it said', () => {
  const trace = traceOf(new TypeError('Dear Amira,\n   at noon the password is hunter2'));
  expect(trace.name).toBe('TypeError');
  expect(trace.frames[0]).toContain('failure-trace.test.ts');
  expect(JSON.stringify(trace)).not.toMatch(/Amira|hunter2/);
});

test('keeps nothing of a thrown text', () => {
  expect(traceOf('hunter2')).toEqual({ name: 'Error', frames: [] });
});
