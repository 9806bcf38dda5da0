import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

import { Notice } from './Notice';
import { Text } from './Text';

export function OfflineBanner({ detail }: { detail?: string }): ReactElement | null {
  const t = useText();
  if (useOnline()) return null;
  return (
    <View style={styles.banner}>
      <Notice icon="wifi-off">
        <Text size="caption" weight="bold">
          {t('common.offline')}
        </Text>
        {` · ${detail ?? t('common.offlineDetail')}`}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
