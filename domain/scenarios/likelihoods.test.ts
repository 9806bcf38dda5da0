import fc from 'fast-check';
import { expect, test } from 'vitest';

import { asPercentages } from './likelihoods';

test('likelihoods that total 100 stay as they are, and others are scaled', () => {
  expect(asPercentages([55, 30, 15])).toEqual([55, 30, 15]);
  expect(asPercentages([70, 50, 20])).toEqual([50, 36, 14]);
  expect(asPercentages([33, 33, 33])).toEqual([34, 33, 33]);
});

test('any three weights become percentages that total 100', () => {
  const weight = fc.integer({ min: 1, max: 100 });
  fc.assert(
    fc.property(weight, weight, weight, (...weights) => {
      const [a, b, c] = asPercentages(weights);
      expect(a + b + c).toBe(100);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
