import fc from 'fast-check';
import { expect, test } from 'vitest';

import { packHistory, unpackHistory } from './pack-history';

const noteOf = ([body, ...earlier]: string[]) => ({
  id: 'n',
  body,
  versions: earlier.map((text, age) => ({ body: text, savedAt: -age - 1, fromConflict: true })),
});

test('any history comes back from the disk as it was', () => {
  const piece = fc.oneof(fc.constantFrom('<p>', '</p>', '<br>', '\n', 'same', '0'), fc.string());
  const text = fc.array(piece).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }).map(noteOf), (note) => {
      expect(unpackHistory(JSON.parse(JSON.stringify(packHistory(note))))).toEqual(note);
    }),
  );
});

test('a paragraph that versions share is stored once, wherever the edits were', () => {
  const note = noteOf([
    '<p>New start</p><p>Kept</p><p>New end</p>',
    '<p>Start</p><p>Kept</p><p>End</p>',
    '<p>Kept</p><p>Start</p>',
  ]);
  expect(JSON.stringify(packHistory(note)).match(/Kept|Start/g)).toEqual(['Kept', 'Start']);
});
