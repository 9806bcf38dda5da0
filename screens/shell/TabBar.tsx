import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { tabs } from '@/constants/tabs';
import { colors, radius, size, space } from '@/constants/theme';
import { useRecordLayer } from '@/hooks/use-records';
import { setTabBarHeight } from '@/hooks/use-tab-bar-space';
import { useText } from '@/hooks/use-text';

import { MiniPlayer } from '../brief/MiniPlayer';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useText();
  const storageFull = useStore(useRecordLayer().store, (records) => records.storageFull);
  const current = state.routes[state.index]?.name;
  return (
    <View
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.md) }]}
      onLayout={({ nativeEvent }) => setTabBarHeight(nativeEvent.layout.height)}
    >
      <LinearGradient colors={['transparent', colors.ground, colors.ground]} style={styles.fade} />
      {storageFull && <Notice tone="danger">{t('errors.storageFull')}</Notice>}
      <MiniPlayer />
      <View role="tablist" style={styles.bar}>
        {tabs.map(({ name, icon }) => (
          <Touchable
            key={name}
            role="tab"
            label={t(`common.tabs.${name}`)}
            aria-selected={name === current}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, name === current && styles.halo]}
          >
            <Icon name={icon} size={24} tone={name === current ? 'gold' : 'muted'} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  fade: {
    position: 'absolute',
    top: -space.xl,
    left: -space.md,
    right: -space.md,
    bottom: 0,
    pointerEvents: 'none',
  },
  bar: {
    height: size.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  halo: { backgroundColor: colors.goldEdge },
});
