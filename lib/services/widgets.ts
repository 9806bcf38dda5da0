import type { WidgetSnapshot } from '@/domain/widget-snapshot';

export interface Widgets {
  /** For a system that wakes the app to draw a widget, such as one that was just added. */
  onRequest: (current: () => Promise<WidgetSnapshot>) => void;
  show: (snapshot: WidgetSnapshot) => Promise<void>;
}
