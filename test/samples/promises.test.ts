import { expect, test } from 'vitest';

import { inspect } from '@/dev/inspect/kinds/promises';

import { sampleFile } from '../support/samples';

function verdictsOn(file) {
  const bytes = sampleFile('commitments', file);
  const labels = bytes
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).label);
  return inspect(bytes).map(({ promise }, index) => ({ promise, label: labels[index] }));
}

function f1Of(verdicts) {
  const scored = verdicts.filter(({ label }) => label !== 'commitment-disputed');
  const labelled = scored.filter(({ label }) => label === 'commitment');
  const spotted = (rows) => rows.filter(({ promise }) => promise).length;
  return (2 * spotted(labelled)) / (labelled.length + spotted(scored));
}

test.each([
  ['mrda-meetings.jsonl', 0.75],
  ['bc3-email.jsonl', 0.6],
])('the spotter reaches its F1 on %s', (file, least) => {
  const verdicts = verdictsOn(file);
  const halves = [0, 1].map((half) => verdicts.filter((_, index) => index % 2 === half));
  const [all, odd, even] = [verdicts, ...halves].map((rows) => f1Of(rows).toFixed(2));
  console.info(`${file}: F1 ${all}; ${odd} on odd lines, ${even} on the held-back even lines`);
  expect(f1Of(verdicts)).toBeGreaterThanOrEqual(least);
});
