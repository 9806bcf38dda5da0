import type { PushAlert, PushService } from '@/lib/services/push-service';
import type { SourceRef } from '@/types/common';

const TOKEN_KEY = 'local-push-token';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const showing = new Set<Notification>();
let onOpen: ((subject: SourceRef) => void) | undefined;

function show({ id, title, body, silent, subject }: PushAlert): void {
  timers.delete(id);
  const notification = new Notification(title, { body, silent, tag: id });
  showing.add(notification);
  notification.onclose = () => showing.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    onOpen?.(subject);
  };
}

/** The browser's notifications. What is scheduled fires only while the page is open. */
export const push: PushService = {
  async register() {
    if ((await Notification.requestPermission()) !== 'granted') return null;
    const token = localStorage.getItem(TOKEN_KEY) ?? `browser:${crypto.randomUUID()}`;
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  async schedule(alert) {
    await push.cancel(alert.id);
    timers.set(
      alert.id,
      setTimeout(() => show(alert), alert.at - Date.now()),
    );
  },
  onReceive(handler) {
    onOpen = handler;
  },
  isAllowed: async () =>
    (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',
  cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
    return Promise.resolve();
  },
  async cancelAll() {
    await Promise.all([...timers.keys()].map(push.cancel));
    showing.forEach((notification) => notification.close());
  },
};
