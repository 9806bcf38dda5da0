import { expect, test } from 'vitest';

import { MINUTE } from '@/constants/time';
import { noteLimits } from '@/types/note';

import { noteOutline, noteText, sharedText } from './plain-text';
import { sanitizeHtml } from './sanitize';
import { isVersionDue, trimHistory } from './versions';

const formatted =
  '<h1>Plan</h1><p>R&amp;D is <b>o</b><i>pen</i>&nbsp;now</p><ol><li>One</li><li><a href="https://example.org/?a=1&amp;b=2">Two</a></li></ol><ul><li>Three</li></ul>';

test("sanitising keeps Scribe's own formats, however often it is done", () => {
  const once = sanitizeHtml(formatted);
  expect(sharedText({ kind: 'scribe', title: '', body: once })).toContain('?a=1&b=2');
  expect(once.replace(/ href="[^"]*"/, '')).toBe(formatted.replace(/ href="[^"]*"/, ''));
  expect(sanitizeHtml(once)).toBe(once);
});

test.each([
  ['<p onclick="run()" style="color:red">a</p><script>run()</script>', '<p>a</p>'],
  ['<img src=x onerror=run()>a<iframe src="x"></iframe><svg onload=run()>', 'a'],
  ['<a href="jav&#x61;script:run()">a</a>', '<a href>a</a>'],
  ['<a href="dayward://draft/1">a</a>', '<a href>a</a>'],
])('sanitising %s leaves %s', (html, safe) => {
  expect(sanitizeHtml(html)).toBe(safe);
});

test('a document is shared as readable text, and a memo as it was typed', () => {
  expect(sharedText({ kind: 'scribe', title: 'Offsite', body: formatted })).toBe(
    'Offsite\n\nPlan\nR&D is open now\n1. One\n2. Two (https://example.org/?a=1&b=2)\n• Three',
  );
  expect(noteText({ kind: 'memo', body: 'a <b> &amp;' })).toBe('a <b> &amp;');
});

test('a note without a title is listed under its first line', () => {
  expect(noteOutline({ kind: 'memo', title: ' ', body: '\nAuditors\n\nCall Priya' })).toEqual({
    title: 'Auditors',
    text: 'Call Priya',
  });
});

test('history keeps the newest versions, each text once, and drops a lost text last', () => {
  const lost = { body: 'lost', savedAt: 0, fromConflict: true as const };
  const many = Array.from({ length: 200 }, (_, n) => ({ body: `text ${n >> 1}`, savedAt: n + 1 }));
  const kept = trimHistory([lost, ...many]);
  expect(new Set(kept.map(({ body }) => body)).size).toBe(noteLimits.versions);
  expect([kept[0].savedAt, kept[1].savedAt, kept.at(-1)]).toEqual([200, 198, lost]);
});

test('a version is due on opening, after ten minutes, and before a large deletion', () => {
  const note = { kind: 'scribe', body: 'x'.repeat(500) } as never;
  const longer = 'x'.repeat(501);
  expect(isVersionDue(note, longer, null, 0)).toBe(true);
  expect(isVersionDue(note, longer, 0, 9 * MINUTE)).toBe(false);
  expect(isVersionDue(note, longer, 0, 10 * MINUTE)).toBe(true);
  expect(isVersionDue(note, '', 0, 1)).toBe(true);
});
