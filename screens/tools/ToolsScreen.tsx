import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TouchableCard } from '@/components/Card';
import { TabHeader } from '@/components/Headers';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useText } from '@/hooks/use-text';
import { chatHref } from '@/lib/links';

import { useNextMeetingText } from './use-next-meeting-text';
import { useToolCounts } from './use-tool-counts';

/** Fits the longest name. With large text, the grid becomes one column rather than break it. */
const NARROWEST_TOOL = 136;

export function ToolsScreen(): ReactElement {
  const t = useText();
  const { counts, accountsInTrouble } = useToolCounts();
  const counted = (name: keyof typeof counts): { title: string; detail: string } => ({
    title: t(`tools.${name}.title`),
    detail: t(`tools.${name}.detail`, { count: counts[name] }),
  });

  return (
    <Screen
      inTabs
      header={
        <TabHeader overline={useNextMeetingText()} title={t('common.tabs.tools')}>
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => router.push('/settings')}
          />
        </TabHeader>
      }
    >
      <View style={styles.grid}>
        <Tool icon="mail" href="/correspondent" {...counted('correspondent')} />
        <Tool icon="credit-card" href="/meetings" {...counted('cueCards')} />
        <Tool icon="mic" href="/debriefs" {...counted('debrief')} />
        <Tool
          icon="search"
          href="/search"
          title={t('tools.search.title')}
          detail={t('tools.search.detail')}
        />
        <Tool icon="edit-3" href="/memos" {...counted('memos')} />
        <Tool icon="file-text" href="/scribe" {...counted('scribe')} />
        <Tool icon="user-check" href="/identity" {...counted('identity')} />
        <Tool
          icon="help-circle"
          href={chatHref('concierge')}
          title={t('tools.concierge.title')}
          detail={t('tools.concierge.detail')}
        />
      </View>
      <RowGroup>
        <LinkRow
          icon={accountsInTrouble > 0 ? 'alert-circle' : 'link'}
          title={t('settings.accounts')}
          detail={
            accountsInTrouble > 0
              ? t('tools.accountsInTrouble', { count: accountsInTrouble })
              : t('settings.accountsDetail')
          }
          onPress={() => router.push('/accounts')}
        />
      </RowGroup>
    </Screen>
  );
}

interface ToolProps {
  icon: IconName;
  href: string;
  title: string;
  detail: string;
}

const Tool = memo(function Tool({ icon, href, title, detail }: ToolProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <TouchableCard
      label={`${title}, ${detail}`}
      onPress={() => router.push(href)}
      style={[styles.tool, { minWidth: NARROWEST_TOOL * Math.min(fontScale, 2) }]}
    >
      <IconTile icon={icon} />
      <View>
        <Text weight="bold">{title}</Text>
        <Text size="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tool: { flexBasis: '40%', flexGrow: 1, gap: 12 },
});
