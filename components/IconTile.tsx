import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  side = 40,
  tone,
}: {
  icon: IconName;
  side?: number;
  tone?: Tone;
}): ReactElement {
  return (
    <View style={[styles.tile, { width: side, height: side, borderRadius: side * 0.3 }]}>
      <Icon name={icon} size={side / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.goldTint },
});
