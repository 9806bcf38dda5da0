import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { expect, jest, test } from '@jest/globals';

import { widgetNames } from '@/constants/widgets';

import { snapshot } from '../widget-snapshot';

const mockExtension = {};
jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) => ({
    updateSnapshot: (props) => (mockExtension[name] = { layout, props: JSON.stringify(props) }),
  }),
}));
const { widgets } = jest.requireActual('@/lib/device/widgets');

/** As the extension does: runs the layout's source with nothing in scope but SwiftUI's parts. */
function drawInExtension({ layout, props }) {
  const element = (type, attributes) => ({ type, ...attributes });
  return runInNewContext(`(${layout})(${props})`, {
    ...modifiers,
    _jsx: element,
    _jsxs: element,
    _jsxDEV: element,
    _jsxFileName: '',
    VStack: 'VStack',
    Text: 'Text',
    Spacer: 'Spacer',
  });
}

test.each(widgetNames)('%s is drawn from the snapshot alone and opens its screen', async (name) => {
  await widgets.show(snapshot);
  const drawn = drawInExtension(mockExtension[name]);
  expect(drawn.modifiers).toContainEqual(modifiers.widgetURL(`dayward://${name}`));
  expect(drawn.children.slice(0, 3).map(({ children }) => children)).toEqual([
    name.toUpperCase(),
    `Status of ${name}`,
    'One\nTwo',
  ]);
});

test('the gallery gets a preview before there is any snapshot', async () => {
  await widgets.show(snapshot);
  expect(drawInExtension({ ...mockExtension.MorningBrief, props: '{}' })).toEqual({
    type: 'Text',
    children: 'Dayward',
  });
});
