import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { useIsReady, useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import type { Alert } from '@/types/alert';

import { AlertRow } from './AlertRow';
import { useAlerts } from './use-alerts';

const renderAlert = ({ item }: { item: Alert }): ReactElement => <AlertRow alert={item} />;

export function AlertsScreen(): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const alerts = useAlerts();
  const isReady = useIsReady('alerts');
  const unread = alerts.filter(({ read }) => !read);
  return (
    <Screen
      scroll={alerts.length === 0}
      header={
        <PageHeader title={t('alerts.title')}>
          {unread.length > 0 && (
            <IconButton
              icon="check"
              label={t('alerts.markAllRead')}
              onPress={() =>
                unread.forEach(({ id }) => records.update('alerts', id, { read: true }))
              }
            />
          )}
        </PageHeader>
      }
    >
      {alerts.length > 0 && (
        <List data={alerts} keyExtractor={({ id }) => id} renderItem={renderAlert} />
      )}
      {alerts.length === 0 && !isReady && <Spinner />}
      {alerts.length === 0 && isReady && (
        <EmptyState icon="bell" title={t('alerts.empty.title')} message={t('alerts.empty.message')}>
          <Button
            kind="secondary"
            label={t('alerts.empty.action')}
            onPress={() => router.push('/settings')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
