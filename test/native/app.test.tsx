import { readdirSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { biometrics } from '@/lib/device/biometrics';
import { OverlongText } from '@/lib/notes/overlong-text';

import { follow, launch, press, settle, tapNotification } from './phone';

/** For each route, a link to it and something that it then shows. */
const screens = {
  '': 'Grid upgrade agreed',
  accounts: 'Work mail',
  alerts: 'Overdue',
  arbiter: '0.60',
  'brief/one': 'The deck is due.',
  briefs: 'Morning Brief',
  cartographer: 'Energy Daily',
  'chat-message/one': 'What is open?',
  'chat/keeper': 'The deck.',
  'commitment/edit?id=one': 'Ann Aal',
  'commitment/new?contactId=one': 'Ann Aal',
  'commitment/one': 'Send the deck',
  'connect-calendar': 'Connect',
  'connect-mailbox': 'Connect',
  'contact-import': 'Import contacts',
  'contact-proposals': 'Bo Berg',
  'contact/edit?id=one': 'Edit contact',
  'contact/new': 'New contact',
  'contact/one': 'ann@example.org',
  correspondent: 'Figures',
  'debrief/new?meetingId=one': 'Budget review',
  'debrief/one': 'It went well',
  debriefs: 'It went well',
  'draft/one': /^Approve/,
  'feed-import': 'Import feeds',
  'feed/new': 'Current events',
  'feed/one': 'https://news.example/rss',
  identity: 'Prefers mornings',
  keeper: 'Send the deck',
  'meeting/new': 'New meeting',
  'meeting/one': 'Ask about the audit',
  meetings: 'Budget review',
  memos: 'Lisbon offsite',
  'message/one': 'Can you confirm?',
  'note/document': 'H1',
  'note/one': 'Memo',
  privacy: 'Export my data',
  'scenario/new': 'New Scenario',
  'scenario/one': 'Prices hold',
  scribe: 'Strategy',
  search: 'Memory Search',
  settings: 'alex@example.org',
  'signal/one': 'France',
  'time-zone': 'Asia/Kolkata',
  tools: 'Correspondent',
  tour: 'Skip',
};

/** A browser shows text that lies outside a Text. A phone does not. */
function strayText(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(strayText);
  return node.type === 'Text' ? [] : strayText(node.children ?? []);
}

describe('every screen', () => {
  test('is listed here', () => {
    const paths = Object.keys(screens).map((link) => link.split('?')[0]);
    const unlisted = readdirSync('app/(app)', { recursive: true })
      .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
      .map((file) => file.replace(/\(\w+\)\/|(index)?\.tsx/g, '').replace(/\[\w+\]/, '\\w+'))
      .filter((route) => !paths.some((path) => new RegExp(`^${route}$`).test(path)));
    expect(unlisted).toEqual([]);
  });

  test.each(Object.entries(screens))('opens from a cold start: /%s', async (link, text) => {
    await launch(link);
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(strayText(screen.toJSON())).toEqual([]);
  });
});

test('the map draws its land and pins, and a pin opens its story', async () => {
  await launch();
  const layout = { x: 0, y: 0, width: 390, height: 560 };
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout))
    fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
  await settle();
  const paths = screen.root.findAllByType('RNSVGPath');
  expect(Math.max(...paths.map(({ props }) => props.d.length))).toBeGreaterThan(10_000);
  await press('Zoom in');
  await press('Grid upgrade agreed');
  expect(screen.getByText('Work starts in May.')).toBeOnTheScreen();
});

test('no field of a draft has a set height, at which iOS would cut it off', async () => {
  await launch('draft/one');
  for (const text of ['ann@example.org', 'The deck', 'Dear Ann'])
    expect(StyleSheet.flatten(screen.getByDisplayValue(text).props.style).height).toBeUndefined();
});

describe('navigation', () => {
  const tabBars = () => screen.getAllByRole('tab', { name: 'Tools', includeHiddenElements: true });

  test('a widget leads from an open form back to the one set of tabs', async () => {
    await launch('settings');
    await follow('keeper?tab=drafts');
    expect(screen.getByText('The deck')).toBeOnTheScreen();
    expect(tabBars()).toHaveLength(1);
  });

  test('so does a notification', async () => {
    await launch('settings');
    await tapNotification({ collection: 'suggestions', id: 'one' });
    expect(screen.getByText(/I will share the audit/)).toBeOnTheScreen();
    expect(tabBars()).toHaveLength(1);
  });

  test('and a mailed link that is cancelled', async () => {
    await launch();
    await follow('link?email=alex%40example.org&purpose=verify&secret=abc');
    await press('Cancel');
    expect(screen.getByText('Grid upgrade agreed')).toBeOnTheScreen();
    expect(tabBars()).toHaveLength(1);
  });

  test('a page above one that slid up is still a whole page', async () => {
    await launch('settings');
    await press(/^Your data/);
    const pages = screen.root.findAll(({ props }) => props.stackPresentation);
    expect(new Set(pages.map(({ props }) => props.stackPresentation))).toEqual(new Set(['push']));
  });

  test('a sheet does not cover the screen that a notification opens', async () => {
    await launch('meeting/new');
    await press(/^Date/);
    expect(screen.getByRole('button', { name: 'Next month' })).toBeOnTheScreen();
    await tapNotification({ collection: 'signals', id: 'one' });
    expect(screen.queryByLabelText('Next month', { includeHiddenElements: true })).toBeNull();
  });
});

test('the lock hides a linked screen, and a sheet that opens by itself, until it is opened', async () => {
  const refusal = {
    collection: 'notes',
    id: 'one',
    base: null,
    fields: { body: 'A secret' },
    times: {},
    removedAt: null,
  };
  jest.spyOn(biometrics, 'security').mockResolvedValue('biometrics');
  const prompt = jest.spyOn(biometrics, 'confirm').mockResolvedValue(false);
  await launch('contact/one', {
    profile: { lockEnabled: true },
    rows: { 'queue/1': { position: 1, edit: refusal, refused: true } },
  });
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Ann Aal')).toBeNull();
  expect(screen.queryByText('A secret', { includeHiddenElements: true })).toBeNull();

  prompt.mockResolvedValue(true);
  await press('Unlock');
  expect(screen.getByText('A secret')).toBeOnTheScreen();
});

describe('signing out', () => {
  test('warns of a note that is too long to have synced', async () => {
    const { disk } = await launch('settings');
    for (const id of ['one', 'deleted'])
      await new OverlongText(disk, id).write('x'.repeat(250_000));
    await press('Sign out');
    expect(screen.getByText(/1 note is too long to sync/)).toBeOnTheScreen();
  });

  test('cancels the notifications and wipes the device', async () => {
    await launch('settings');
    expect(notifee.createTriggerNotification).toHaveBeenCalled();
    expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
    await press('Sign out');
    await press('Sign out anyway');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(notifee.cancelAllNotifications).toHaveBeenCalled();
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('dayward/'))).toEqual(
      [],
    );
  });
});
