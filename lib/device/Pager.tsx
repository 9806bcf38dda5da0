import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../services/pager';

export function Pager({ page, onPageChange, children }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  useEffect(() => pager.current?.setPage(page), [page]);
  return (
    <PagerView
      ref={pager}
      style={styles.fill}
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
    >
      {children.map((child) => (
        <View key={child.key} collapsable={false}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
