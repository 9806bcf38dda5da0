import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { widgetNames, type WidgetName } from '@/constants/widgets';
import type { Widgets } from '@/lib/services/widgets';

import { AndroidWidget } from './AndroidWidget';

export const androidWidgets: Widgets = {
  onRequest(current) {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
      renderWidget(<AndroidWidget {...(await current())[widgetInfo.widgetName as WidgetName]} />);
    });
  },
  async show(snapshot) {
    await Promise.all(
      widgetNames.map((widgetName) =>
        requestWidgetUpdate({
          widgetName,
          renderWidget: () => <AndroidWidget {...snapshot[widgetName]} />,
        }),
      ),
    );
  },
};
