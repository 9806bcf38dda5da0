import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, diameter = 40 }: { name: string; diameter?: number }): ReactElement {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.avatar, { width: diameter, height: diameter }]}>
      {initials ? (
        <Text
          size={diameter > 56 ? 'title' : 'caption'}
          tone="gold"
          weight="bold"
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="user" size={18} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.goldTint,
  },
});
