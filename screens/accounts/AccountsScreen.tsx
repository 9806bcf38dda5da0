import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { useMailSync } from '@/hooks/use-mail-sync';
import { useIsReady, useRecords } from '@/hooks/use-records';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useErrorToast, useText } from '@/hooks/use-text';
import type { Account } from '@/types/account';

import { AccountCard } from './AccountCard';
import { DisconnectSheet } from './DisconnectSheet';
import { FoundInMail } from './FoundInMail';

const addMailbox = (): void => router.push('/connect-mailbox');
const addCalendar = (): void => router.push('/connect-calendar');

function mailboxesFirst(one: Account, other: Account): number {
  return other.kind.localeCompare(one.kind) || one.label.localeCompare(other.label);
}

function SyncButton(): ReactElement {
  const t = useText();
  const online = useOnline();
  const { syncMail, isSyncing } = useMailSync();
  const calendars = useMutation(
    useTrpc().calendar.sync.mutationOptions({ onError: useErrorToast() }),
  );
  return (
    <IconButton
      icon="refresh-cw"
      label={t('accounts.syncNow')}
      disabled={!online || isSyncing || calendars.isPending}
      onPress={() => {
        syncMail();
        calendars.mutate();
      }}
    />
  );
}

export function AccountsScreen(): ReactElement {
  const t = useText();
  const isReady = useIsReady('accounts');
  const accounts = [...useRecords('accounts')].sort(mailboxesFirst);
  const [leavingId, setLeavingId] = useState<string | null>(null);
  const leaving = accounts.find(({ id }) => id === leavingId);
  const hasAccounts = accounts.length > 0;

  return (
    <Screen
      offlineDetail={t('accounts.needsConnection')}
      header={<PageHeader title={t('accounts.title')}>{hasAccounts && <SyncButton />}</PageHeader>}
    >
      {accounts.map((account) => (
        <AccountCard
          key={account.id}
          account={account}
          onDisconnect={({ id }) => setLeavingId(id)}
        />
      ))}
      {hasAccounts && (
        <>
          <FoundInMail />
          <RowGroup label={t('common.add')}>
            <LinkRow
              icon="mail"
              title={t('accounts.addMailbox')}
              detail={t('accounts.addMailboxDetail')}
              onPress={addMailbox}
            />
            <LinkRow
              icon="calendar"
              title={t('accounts.addCalendar')}
              detail={t('accounts.addCalendarDetail')}
              onPress={addCalendar}
            />
          </RowGroup>
        </>
      )}
      {!hasAccounts && !isReady && <Spinner />}
      {!hasAccounts && isReady && (
        <EmptyState
          icon="link"
          title={t('accounts.empty.title')}
          message={t('accounts.empty.message')}
        >
          <Button label={t('accounts.addMailbox')} onPress={addMailbox} />
          <Button kind="secondary" label={t('accounts.addCalendar')} onPress={addCalendar} />
        </EmptyState>
      )}
      {leaving && <DisconnectSheet account={leaving} onClose={() => setLeavingId(null)} />}
    </Screen>
  );
}
