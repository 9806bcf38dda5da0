import { createWidget } from 'expo-widgets';

import { colors } from '@/constants/theme';
import { widgetNames } from '@/constants/widgets';
import type { Widgets } from '@/lib/services/widgets';

import { IosWidget } from './IosWidget';

const installed = widgetNames.map((name) => ({ name, widget: createWidget(name, IosWidget) }));

export const iosWidgets: Widgets = {
  // WidgetKit keeps the last snapshot by itself, and never asks the app.
  onRequest: () => undefined,
  show(snapshot) {
    for (const { name, widget } of installed)
      widget.updateSnapshot({ ...snapshot[name], palette: colors });
    return Promise.resolve();
  },
};
