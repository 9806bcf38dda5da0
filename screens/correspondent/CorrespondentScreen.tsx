import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { ListControls } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { Spinner } from '@/components/Spinner';
import { groupBy } from '@/domain/lists';
import { useMailSync } from '@/hooks/use-mail-sync';
import { useIsReady, useRecords, useTable } from '@/hooks/use-records';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import type { Account } from '@/types/account';
import type { Message } from '@/types/message';

import { MailboxNotices } from './MailboxNotices';
import { MessageRow } from './MessageRow';

const tabs = ['arrived', 'waiting', 'handled'] as const;
const emptyIcons = { arrived: 'inbox', waiting: 'check-circle', handled: 'archive' } as const;

const renderMessage = ({ item }: { item: Message }): ReactElement => <MessageRow message={item} />;
const idOf = ({ id }: Message): string => id;

function MailTabs({ mailboxes }: { mailboxes: Account[] }): ReactElement {
  const t = useText();
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState(tabs.find((name) => name === params.tab) ?? 'waiting');
  const isReady = useIsReady('messages');
  const messages = useRecords('messages');
  const byState = useMemo(() => {
    const received = messages.filter(({ folder }) => folder === 'inbox');
    received.sort((one, other) => other.receivedAt - one.receivedAt);
    return groupBy(received, ({ state }) => state);
  }, [messages]);
  const waiting = byState.get('waiting')?.length;
  const options = tabs.map((value) => ({
    value,
    label: t(`mail.tabs.${value}`) + (value === 'waiting' && waiting ? ` · ${waiting}` : ''),
  }));

  return (
    <>
      <ListControls>
        <SegmentedTabs options={options} value={tab} onChange={setTab} />
      </ListControls>
      <List
        key={tab}
        data={byState.get(tab) ?? []}
        renderItem={renderMessage}
        keyExtractor={idOf}
        ListHeaderComponent={<MailboxNotices mailboxes={mailboxes} />}
        ListEmptyComponent={
          isReady &&
          !mailboxes.some(({ status, progress }) => status === 'connected' && progress === 0) ? (
            <EmptyState
              icon={emptyIcons[tab]}
              title={t(`mail.empty.${tab}.title`)}
              message={t(`mail.empty.${tab}.message`)}
            />
          ) : (
            <Spinner />
          )
        }
      />
    </>
  );
}

export function CorrespondentScreen(): ReactElement {
  const t = useText();
  const online = useOnline();
  const isReady = useIsReady('accounts');
  const mailboxes = useTable('accounts', ({ all }) => all.filter(({ kind }) => kind === 'email'));
  const { syncMail, isSyncing } = useMailSync();
  const isLinked = mailboxes.length > 0;
  return (
    <Screen
      scroll={!isLinked}
      header={
        <PageHeader title={t('mail.title')}>
          {isLinked && (
            <IconButton
              icon="refresh-cw"
              label={t('mail.check')}
              disabled={!online || isSyncing}
              onPress={syncMail}
            />
          )}
        </PageHeader>
      }
    >
      {isLinked && <MailTabs mailboxes={mailboxes} />}
      {!isLinked && !isReady && <Spinner />}
      {!isLinked && isReady && (
        <EmptyState
          icon="mail"
          title={t('mail.unlinked.title')}
          message={t('mail.unlinked.message')}
        >
          <Button
            label={t('accounts.addMailbox')}
            onPress={() => router.push('/connect-mailbox')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
