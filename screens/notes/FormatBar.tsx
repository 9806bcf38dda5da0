import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, size, space } from '@/constants/theme';
import { useText } from '@/hooks/use-text';
import { textFormats, type TextFormat } from '@/lib/services/rich-editor';

const faces: Record<TextFormat, { icon: IconName } | { letters: string }> = {
  heading1: { letters: 'H1' },
  heading2: { letters: 'H2' },
  bold: { icon: 'bold' },
  italic: { icon: 'italic' },
  unorderedList: { icon: 'list' },
  orderedList: { letters: '1.' },
};

interface FormatBarProps {
  active: readonly TextFormat[];
  onToggle: (format: TextFormat) => void;
  onLink: () => void;
}

export function FormatBar({ active, onToggle, onLink }: FormatBarProps): ReactElement {
  const t = useText();
  return (
    <View role="toolbar" aria-label={t('notes.format.bar')} style={styles.bar}>
      {textFormats.map((format) => {
        const face = faces[format];
        const isOn = active.includes(format);
        const tone = isOn ? 'onGold' : 'text';
        return (
          <Touchable
            key={format}
            role="switch"
            label={t(`notes.format.${format}`)}
            aria-checked={isOn}
            onPress={() => onToggle(format)}
            style={[styles.button, isOn && styles.on]}
          >
            {'icon' in face ? (
              <Icon name={face.icon} tone={tone} />
            ) : (
              <Text weight="bold" tone={tone} maxFontSizeMultiplier={1.3}>
                {face.letters}
              </Text>
            )}
          </Touchable>
        );
      })}
      <IconButton
        kind="bare"
        icon="link"
        tone="text"
        label={t('notes.link.add')}
        onPress={onLink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    // On the narrowest phones its buttons need some of the page's margin.
    width: '100%',
    minWidth: (textFormats.length + 1) * size.touch + 2 * space.xs,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.xs - 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  on: { backgroundColor: colors.gold },
});
