import { beforeEach, expect, jest, test } from '@jest/globals';
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { push } from '@/dev/phone/push-service';

const subject = { collection: 'contacts', id: 'ann' };
const alert = { id: 'a', title: 'R&D <b>', body: 'Body', at: 0, silent: false, subject };

beforeEach(() => void jest.clearAllMocks());

test('registering gives a lasting token, or none when permission is denied', async () => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  const token = await push.register();
  expect(token).toMatch(/^local:/);
  expect(await push.register()).toBe(token);
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
  expect(await push.register()).toBeNull();
});

test('a due alert shows at once, with its text as text', async () => {
  await push.schedule(alert);
  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    title: Platform.OS === 'android' ? 'R&amp;D &lt;b>' : 'R&D <b>',
    android: { channelId: 'day' },
    ios: { sound: 'default' },
  });
});

test('a later alert is left to the system, without sound when silent', async () => {
  const at = Date.now() + 60_000;
  await push.schedule({ ...alert, at, silent: true });
  const [notification, trigger] = notifee.createTriggerNotification.mock.calls[0];
  expect([trigger.timestamp, notification.android.channelId, notification.ios.sound]).toEqual([
    at,
    'night',
    undefined,
  ]);
});

test('a press opens the subject, and a dismissal does not', async () => {
  const opened = jest.fn();
  push.onReceive(opened);
  const [onEvent] = notifee.onForegroundEvent.mock.calls[0];
  for (const type of [EventType.DISMISSED, EventType.PRESS])
    await onEvent({ type, detail: { notification: { data: subject } } });
  expect(opened.mock.calls).toEqual([[subject]]);
});
