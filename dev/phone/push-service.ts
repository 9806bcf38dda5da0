import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from 'nanoid/non-secure';
import { Platform } from 'react-native';

import { SECOND } from '@/constants/time';
import { deviceLocale } from '@/lib/profile';
import type { PushAlert, PushService } from '@/lib/services/push-service';
import { translatorFor } from '@/locales';
import { sourceRefSchema } from '@/types/common';

const TOKEN_KEY = 'local-push-token';
/** notifee refuses a trigger whose time has passed when it arrives. */
const SOONEST_TRIGGER_MS = 2 * SECOND;

function allows({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function notificationOf({
  id,
  title,
  body,
  silent,
  subject,
}: PushAlert): Promise<Notification> {
  // On Android the channel, not the notification, decides on sound.
  const channel = silent ? 'night' : 'day';
  const channelId = await notifee.createChannel({
    id: channel,
    name: translatorFor(deviceLocale())(`alerts.channels.${channel}`),
    importance: silent ? AndroidImportance.LOW : AndroidImportance.HIGH,
    ...(!silent && { sound: 'default' }),
  });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: subject,
    android: {
      channelId,
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asText(body) } }),
    },
    ios: silent ? { interruptionLevel: 'passive' } : { sound: 'default' },
  };
}

/** On Android, notifee reads its texts as HTML. */
function asText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

/** Local notifications. With no delivery service behind it, its token only names this installation. */
export const push: PushService = {
  async register() {
    if (!allows(await notifee.requestPermission())) return null;
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${nanoid()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  async schedule(alert) {
    const notification = await notificationOf(alert);
    if (alert.at < Date.now() + SOONEST_TRIGGER_MS) {
      await notifee.cancelTriggerNotification(alert.id);
      await notifee.displayNotification(notification);
    } else {
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: alert.at,
        // Fires while the phone dozes, and needs no permission for exact alarms.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }
  },
  onReceive(handler) {
    const open = (notification?: Notification): void => {
      const subject = sourceRefSchema.safeParse(notification?.data).data;
      if (subject) handler(subject);
    };
    const onEvent = ({ type, detail }: Event): Promise<void> => {
      if (type === EventType.PRESS) open(detail.notification);
      return Promise.resolve();
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    // iOS reports the press that started the app as an event.
    if (Platform.OS === 'android')
      void notifee.getInitialNotification().then((initial) => open(initial?.notification));
  },
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  cancel: (id) => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
};
