import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';

import type { colors } from '@/constants/theme';
import type { WidgetContent } from '@/domain/widget-snapshot';

export interface IosWidgetProps extends WidgetContent {
  palette: typeof colors;
}

/** Runs in the widget extension, where nothing exists but its props and SwiftUI's parts. */
export function IosWidget({ title, status, details, link, palette }: IosWidgetProps): ReactElement {
  'widget';
  // The widget gallery asks for a preview before the app has supplied anything.
  if (!palette) return <Text>Dayward</Text>;
  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        frame({ maxWidth: 1_000, alignment: 'leading' }),
        containerBackground(palette.card, 'widget'),
        widgetURL(link),
      ]}
    >
      <Text
        modifiers={[
          font({ size: 11, weight: 'semibold' }),
          foregroundStyle(palette.gold),
          lineLimit(1),
        ]}
      >
        {title.toUpperCase()}
      </Text>
      <Text
        modifiers={[
          font({ size: 17, weight: 'bold' }),
          foregroundStyle(palette.text),
          lineLimit(3),
        ]}
      >
        {status}
      </Text>
      <Text modifiers={[font({ size: 13 }), foregroundStyle(palette.muted), lineLimit(4)]}>
        {details}
      </Text>
      <Spacer />
    </VStack>
  );
}
