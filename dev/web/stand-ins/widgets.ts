import type { Widgets } from '@/lib/services/widgets';

export const widgets: Widgets = {};
