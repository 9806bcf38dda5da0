import type { Page } from '@playwright/test';

import { speakBrief } from '@/backend/briefs/speak';
import { markFailed, writeBrief } from '@/backend/briefs/write';
import { DAY, HOUR } from '@/constants/time';
import { briefId, deliveryOn } from '@/domain/briefs/timing';

import { serveHeadlines } from '../support/headlines';
import { expect, test } from './fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const slider = (page: Page) => page.getByRole('slider', { name: 'Position in the brief' });
const secondShown = async (page: Page) => Number(await slider(page).getAttribute('aria-valuenow'));

/** What the browser's own audio element is doing. */
const sound = (page: Page) =>
  page.evaluate(() => {
    const { paused, currentTime, playbackRate, preservesPitch, seeks } =
      (window as any).sound ?? {};
    return { paused, currentTime, playbackRate, preservesPitch, seeks };
  });

test.beforeEach(({ page }) =>
  page.addInitScript(`
    window.Audio = class extends Audio {
      seeks = [];
      constructor(source) {
        super(source);
        window.sound = this;
        this.addEventListener('seeking', () => this.seeks.push(Math.round(this.currentTime * 1000)));
      }
    };`),
);

/** This morning's brief: a meeting, a promise each way, a quiet contact and a draft. */
async function writeMorning(user) {
  const delivery = deliveryOn(user.profile, 'morning', user.today());
  const { at } = delivery;
  await user.transact((records) => {
    const promise = { dueAt: at - 2 * DAY, createdAt: at - 9 * DAY };
    records.put('contacts', 'amira', { name: 'Amira Haddad', emails: ['amira@example.org'] });
    records.put('contacts', 'marc', { name: 'Marc Dubois', emails: ['marc@example.org'] });
    records.put('contacts', 'jonas', {
      name: 'Jonas Weber',
      emails: ['jonas@example.org'],
      lastInteractionAt: at - 48 * DAY,
    });
    records.put('meetings', 'review', {
      title: 'Budget review',
      startAt: at + 3.5 * HOUR,
      endAt: at + 4 * HOUR,
      attendeeContactIds: ['amira'],
    });
    records.put('commitments', 'deck', {
      ...promise,
      direction: 'owe',
      contactId: 'amira',
      text: 'Send the deck',
    });
    records.put('commitments', 'venue', { ...promise, direction: 'owe', text: 'Book the venue' });
    records.put('commitments', 'terms', {
      ...promise,
      direction: 'owed',
      contactId: 'marc',
      text: 'Return the terms',
      dueAt: at + 16.98 * HOUR,
    });
    records.put('drafts', 'thanks', {
      toEmail: 'tom@example.org',
      subject: 'Offsite dates',
      body: 'June works.',
      reason: 'reply',
      createdAt: at,
    });
  });
  return {
    id: briefId('morning', delivery.date),
    sections: await writeBrief(user, 'morning', delivery),
  };
}

async function speakMorning(user) {
  const { id, sections } = await writeMorning(user);
  await speakBrief(user, id, sections);
  return user.require('briefs', id);
}

test('a new user adds a feed, taps "Brief me now" and hears four sections', async ({
  page,
  open,
}) => {
  const feed = await serveHeadlines(() => [
    { title: 'Norway raises its gas forecast', publishedAt: Date.now() - 9 * DAY },
  ]);
  await open();
  await button(page, 'Add a feed').click();
  await page.getByRole('textbox', { name: 'Address' }).fill(feed.url);
  await button(page, 'Add feed').click();
  await expect(page.getByText(/^Your first brief arrives at (07|18):00\.$/)).toBeVisible();
  await button(page, 'Brief me now').click();

  await expect.poll(async () => (await sound(page)).currentTime).toBeGreaterThan(0.5);
  await expect(button(page, /^\d (Day|World|Relations|Holding)$/)).toHaveCount(4);
  await button(page, 'Replay World').click();
  await button(page, /Norway raises its gas forecast/).click();
  await button(page, 'Ask about this').click();
  await expect(page).toHaveURL(/\/chat\/cartographer\?collection=signals&id=/);
  expect((await sound(page)).paused).toBe(true);
  await feed.stop();
});

test('acceptance 3: the speed label cycles 1.25, 1.5, 2, 0.75, 1', async ({ page, user, open }) => {
  await open(`/brief/${(await speakMorning(user)).id}`);
  await button(page, 'Play').click();
  await expect.poll(async () => (await sound(page)).currentTime).toBeGreaterThan(0);
  await button(page, 'Pause').click();

  const speed = button(page, /^Speed /);
  for (const label of ['1.25x', '1.5x', '2x', '0.75x', '1x']) {
    await speed.click();
    await expect(speed).toHaveText(label);
  }
  expect((await sound(page)).paused).toBe(true);

  await speed.click();
  await button(page, 'Play').click();
  await expect
    .poll(() => sound(page))
    .toMatchObject({ paused: false, playbackRate: 1.25, preservesPitch: true });
});

test("acceptance 4: replay on section 2 jumps to that section's start", async ({
  page,
  user,
  open,
}) => {
  const { id, sections } = await speakMorning(user);
  await open(`/brief/${id}`);
  await button(page, 'Replay Relations').click();
  await expect
    .poll(async () => (await sound(page)).currentTime * 1_000)
    .toBeGreaterThan(sections[2].startMs + 200);

  await button(page, 'Replay World').click();
  await expect.poll(async () => (await sound(page)).seeks.at(-1)).toBe(sections[1].startMs);
  expect((await sound(page)).paused).toBe(false);
});

test('it scrubs, carries on in the mini player, resumes after a restart and plays offline', async ({
  page,
  context,
  user,
  open,
}) => {
  const { durationMs } = await speakMorning(user);
  await open();
  await button(page, /^Morning Brief, 1 min/).click();
  await expect(page.getByText(/saved for offline/)).toBeVisible();
  await slider(page).click();
  const middle = await secondShown(page);
  expect(Math.abs(middle - durationMs / 2_000)).toBeLessThan(1.5);

  await button(page, 'Play').click();
  await expect.poll(() => secondShown(page)).toBeGreaterThan(middle);
  await button(page, 'Close').click();
  expect((await sound(page)).paused).toBe(false);
  await page
    .getByRole('group', { name: 'Now playing' })
    .getByRole('button', { name: 'Pause' })
    .click();
  const { currentTime: stoppedAt } = await sound(page);

  await page.reload();
  await expect(button(page, 'Play')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Play').click();
  await expect.poll(async () => (await sound(page)).currentTime).toBeGreaterThan(stoppedAt);
  expect(Math.abs((await sound(page)).seeks[0] / 1_000 - stoppedAt)).toBeLessThan(2);
});

test('each sentence offers its action, and shows what has been dealt with', async ({
  page,
  user,
  open,
}) => {
  await open(`/brief/${(await speakMorning(user)).id}`);

  await button(page, /Send the deck/i).click();
  await expect(button(page, /Send the deck/i)).toHaveAttribute('aria-current', 'true');
  expect(await secondShown(page)).toBeGreaterThan(0);
  await button(page, 'Done').click();
  await expect(button(page, 'Done')).toBeHidden();
  await expect(page.getByText('Done', { exact: true })).toBeVisible();
  await expect.poll(() => user.get('commitments', 'deck')).toMatchObject({ status: 'done' });

  await button(page, '4 Holding').click();
  await button(page, /Book the venue/i).click();
  await button(page, 'Snooze').click();
  await expect(page.getByText('Snoozed', { exact: true })).toBeVisible();

  await button(page, '1 Day').click();
  await button(page, '3 Relations').click();
  const actionOf = (sentence: RegExp, name: string) =>
    button(page, sentence).locator('..').getByRole('button', { name, exact: true });
  for (const [sentence, action, screen] of [
    [/Budget review/, 'Cue card', /\/meeting\/review$/],
    [/Offsite dates/, 'Review the draft', /\/draft\/thanks$/],
    [/Jonas Weber/, 'Open contact', /\/contact\/jonas$/],
    [/Jonas Weber/, 'Prepare follow-up', /\/draft\/(?!new)/],
    [/Return the terms/i, 'Chase', /\/draft\/(?!new)/],
  ] as const) {
    await button(page, sentence).click();
    await actionOf(sentence, action).click();
    await expect(page).toHaveURL(screen);
    await button(page, 'Back').click();
  }
  await expect(actionOf(/Return the terms/i, 'Review the draft')).toBeVisible();
  const drafts = await user.list('drafts');
  expect(drafts.map(({ reason, status }) => `${reason} ${status}`).sort()).toEqual([
    'chase pending',
    'followup pending',
    'reply pending',
  ]);
});

test('a failed brief can be read from the list, and retried', async ({ page, user, open }) => {
  await writeMorning(user);
  await markFailed(user, 'morning', user.today());
  await open('/briefs');
  await button(page, /Brief unavailable, retry$/).click();
  await expect(page.getByText(/Amira .*to send the deck/)).toBeVisible();
  await button(page, 'Retry').click();
  await expect.poll(async () => (await sound(page)).currentTime).toBeGreaterThan(0);
});
