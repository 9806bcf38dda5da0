import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRecordLayer } from '@/hooks/use-records';
import { sourceHref } from '@/lib/links';
import { openScreen } from '@/lib/navigation';
import { notificationStore } from '@/lib/notifications/state';

/** Opens what a tapped notification is about, and marks its alerts as read. */
export function NotificationOpener(): null {
  const records = useRecordLayer();
  const toOpen = useStore(notificationStore, (state) => state.toOpen);
  useEffect(() => {
    if (!toOpen) return;
    notificationStore.setState({ toOpen: null });
    const href = sourceHref(toOpen);
    openScreen(href);
    void records.load('alerts').then(() => {
      for (const { id, subject } of records.all('alerts'))
        if (sourceHref(subject) === href) records.update('alerts', id, { read: true });
    });
  }, [records, toOpen]);
  return null;
}
