import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/theme';
import { localTimeOf } from '@/domain/local-time';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { AlertsButton } from '../alerts/AlertsButton';
import { BriefCard } from '../brief/BriefCard';
import { NewsMap } from './NewsMap';

export function AtlasScreen(): ReactElement {
  const t = useText();
  return (
    <Screen inTabs scroll={false} header={<Greeting />} offlineDetail={t('atlas.offline')}>
      <View style={styles.brief}>
        <BriefCard />
      </View>
      <NewsMap />
    </Screen>
  );
}

function partOfDay(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

function Greeting(): ReactElement {
  const t = useText();
  const { name, timezone } = useProfile();
  const greeting = t(`atlas.greeting.${partOfDay(localTimeOf(useNow(), timezone))}`);
  const [firstName] = name.trim().split(' ');
  return (
    <TabHeader
      overline={firstName ? `${greeting},` : greeting}
      title={firstName || t('common.tabs.index')}
    >
      <IconButton icon="search" label={t('atlas.search')} onPress={() => router.push('/search')} />
      <IconButton
        icon="mail"
        label={t('atlas.correspondent')}
        onPress={() => router.push('/correspondent')}
      />
      <AlertsButton />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  brief: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
