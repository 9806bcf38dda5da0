import type { Page } from '@playwright/test';

import { checkAlerts } from '@/backend/alerts/jobs';
import { DAY, MINUTE, SECOND } from '@/constants/time';

import { mailRecord } from '../support/mail-record';
import { expect, test } from './fixtures';

/** Listens as React's DevTools do, and notes the name of each control that is rendered again. */
function noteRenders() {
  const seen = new WeakSet();
  window.rendered = [];
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_renderer, root) {
      const fibers = [root.current];
      for (const { type, memoizedProps: props, child, sibling } of fibers) {
        fibers.push(...[child, sibling].filter(Boolean));
        if (typeof type !== 'string' || !props['aria-label'] || seen.has(props)) continue;
        seen.add(props);
        window.rendered.push(props['aria-label']);
      }
    },
  };
}

/** The rows that were rendered since the last call. */
async function renderedRows(page: Page) {
  const names: string[] = await page.evaluate(() => window.rendered.splice(0));
  return [...new Set(names.flatMap((name) => name.match(/Row \d/) ?? []))].sort();
}

const now = Date.now();
const lists = [
  {
    path: '/keeper',
    collection: 'commitments',
    record: (text, n) => ({ text, direction: 'owe', dueAt: now + (9 + n) * DAY, createdAt: now }),
    edit: (_page, user) => user.update('commitments', 'r1', { status: 'chased' }),
    result: /^Row 1, Update sent/,
  },
  {
    path: '/arbiter',
    collection: 'contacts',
    record: (name) => ({ name, lastInteractionAt: now - 45 * DAY }),
    edit: (page) => page.getByRole('button', { name: 'We spoke, Row 1' }).press('Enter'),
    result: /^Row 1, 0\.00/,
  },
  {
    path: '/cartographer',
    collection: 'feeds',
    record: (title, n) => ({
      title,
      sourceType: 'currentEvents',
      url: null,
      paused: n !== 1,
      createdAt: n,
    }),
    edit: (page) => page.getByRole('button', { name: 'Pause Row 1' }).press('Enter'),
    result: 'Resume Row 1',
  },
  {
    path: '/correspondent',
    collection: 'messages',
    record: (fromName, n) => mailRecord(`r${n}`, { fromName, state: 'waiting' }),
    edit: (_page, user) => user.update('messages', 'r1', { subject: 'Changed' }),
    result: /^Row 1, Changed/,
  },
  {
    path: '/memos',
    collection: 'notes',
    record: (title, n) => ({ title, kind: 'memo', updatedAt: now - (n + 1) * MINUTE }),
    edit: (_page, user) => user.update('notes', 'r1', { title: 'Row 1 again', updatedAt: now }),
    result: /^Row 1 again/,
  },
] as const;

for (const { path, collection, record, edit, result } of lists) {
  test(`a change to one of the ${collection} redraws only its row`, async ({
    page,
    user,
    open,
  }) => {
    const rows = ['Row 0', 'Row 1', 'Row 2'];
    await user.put('accounts', 'mailbox', { kind: 'email', label: 'Work', status: 'connected' });
    await user.writeEach([0, 1, 2], (all, n) => all.put(collection, `r${n}`, record(rows[n], n)));
    await checkAlerts(user);
    // Rows show times, so they are all drawn again when the minute changes.
    await page.clock.setFixedTime(Date.now());
    await page.addInitScript(noteRenders);
    await open(path);
    await expect(page.getByRole('button', { name: /^Row 2/ })).toBeVisible();
    expect(await renderedRows(page)).toEqual(rows);
    await expect(page.getByLabel('Identity Review')).toBeAttached();
    await expect.poll(() => renderedRows(page), { intervals: [SECOND] }).toEqual([]);

    await edit(page, user);
    await expect(page.getByRole('button', { name: result })).toBeVisible();
    expect(await renderedRows(page)).toEqual(['Row 1']);
  });
}
