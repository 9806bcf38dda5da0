import { expect, jest, test } from '@jest/globals';
import { AppRegistry, NativeModules } from 'react-native';

import { widgetNames } from '@/constants/widgets';

import { snapshot } from '../widget-snapshot';

const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [{ widgetId: 7 }] };
const { widgets } = jest.requireActual('@/lib/device/widgets');

function expectDrawn(name) {
  const [{ light }] = drawWidgetById.mock.calls.find(([, widgetName]) => widgetName === name);
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: `dayward://${name}` },
  });
  expect(JSON.stringify(light.children)).toContain(`Status of ${name}`);
  drawWidgetById.mockClear();
}

test.each(widgetNames)('%s is drawn after a sync and opens its screen', async (name) => {
  await widgets.show(snapshot);
  await new Promise(setImmediate);
  expectDrawn(name);
});

test('a widget that was just added asks the app for its content', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  widgets.onRequest(async () => snapshot);
  await register.mock.calls[0][1]()({
    widgetAction: 'WIDGET_ADDED',
    widgetName: 'PendingDrafts',
    widgetId: 7,
  });
  expectDrawn('PendingDrafts');
});
