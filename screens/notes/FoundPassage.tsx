import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, typeScale } from '@/constants/theme';
import type { Span } from '@/domain/search/snippet';
import { useText } from '@/hooks/use-text';

const ROOM_ABOVE = 5 * typeScale.reading.lineHeight;

interface FoundPassageProps {
  text: string;
  found: Span;
  onEdit: () => void;
}

/** A memo scrolled to a search's match, which a text field cannot show without the keyboard. */
export function FoundPassage({
  text,
  found: { start, end },
  onEdit,
}: FoundPassageProps): ReactElement {
  const t = useText();
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView ref={scroller} contentContainerStyle={styles.fill}>
      <Touchable label={t('common.edit')} onPress={onEdit} style={styles.fill}>
        <Text
          aria-hidden
          size="reading"
          onLayout={({ nativeEvent: { layout } }) =>
            scroller.current?.scrollTo({
              y: Math.max(0, layout.height - ROOM_ABOVE),
              animated: false,
            })
          }
          style={styles.ruler}
        >
          {text.slice(0, end)}
        </Text>
        <Text size="reading">
          {text.slice(0, start)}
          <Text size="reading" tone="onGold" style={styles.match}>
            {text.slice(start, end)}
          </Text>
          {text.slice(end)}
        </Text>
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // Unseen, and as tall as the text up to the match.
  ruler: { position: 'absolute', width: '100%', opacity: 0 },
  match: { backgroundColor: colors.gold },
});
