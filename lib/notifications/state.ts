import { createStore } from 'zustand/vanilla';

import type { SourceRef } from '@/types/common';

interface NotificationState {
  isBlocked: boolean;
  /** What a tapped notification is about, until the signed-in and unlocked app has opened it. */
  toOpen: SourceRef | null;
}

export const notificationStore = createStore<NotificationState>(() => ({
  isBlocked: false,
  toOpen: null,
}));
