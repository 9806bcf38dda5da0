import type { SourceRef } from '@/types/common';

export interface PushAlert {
  id: string;
  title: string;
  body: string;
  /** A time that has passed shows it at once. */
  at: number;
  silent: boolean;
  /** What a tap opens. */
  subject: SourceRef;
}

export interface PushService {
  /** Asks for permission if the user has not yet decided. Gives the device's token, or null if denied. */
  register: () => Promise<string | null>;
  /** Replaces a scheduled alert that has the same id. */
  schedule: (alert: PushAlert) => Promise<void>;
  /** Calls `handler` when the user opens a notification, also one that started the app. */
  onReceive: (handler: (subject: SourceRef) => void) => void;
  /** Whether the system lets notifications through at present. It never asks the user. */
  isAllowed: () => Promise<boolean>;
  cancel: (id: string) => Promise<void>;
  /** Removes those that are showing, too. */
  cancelAll: () => Promise<void>;
}
