import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { colors, radius, space, typeScale } from '@/constants/theme';
import type { WidgetContent } from '@/domain/widget-snapshot';

export function AndroidWidget({ title, status, details, link }: WidgetContent): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={[title, status, details].join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexGap: space.xs,
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: colors.card,
      }}
    >
      <TextWidget
        text={title.toUpperCase()}
        maxLines={1}
        truncate="END"
        style={{ color: colors.gold, fontSize: typeScale.micro.fontSize, fontWeight: '600' }}
      />
      <TextWidget
        text={status}
        maxLines={2}
        truncate="END"
        style={{ color: colors.text, fontSize: typeScale.reading.fontSize, fontWeight: '700' }}
      />
      <TextWidget
        text={details}
        maxLines={4}
        truncate="END"
        style={{ color: colors.muted, fontSize: typeScale.caption.fontSize }}
      />
    </FlexWidget>
  );
}
