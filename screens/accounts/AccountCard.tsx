import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { ChipRow, Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import type { TextKey } from '@/locales';
import type { Account } from '@/types/account';

import { SyncProgress } from './SyncProgress';

const statusTones = { connected: 'success', expired: 'gold', error: 'danger' } as const;
const connectPaths = { email: '/connect-mailbox', calendar: '/connect-calendar' };

interface AccountCardProps {
  account: Account;
  onDisconnect: (account: Account) => void;
}

export function AccountCard({ account, onDisconnect }: AccountCardProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const online = useOnline();
  const { id, kind, label, status, error, lastSyncAt } = account;
  return (
    <Card role="group" aria-label={label} highlighted={status !== 'connected'}>
      <Row gap="md">
        <IconTile icon={kind === 'email' ? 'mail' : 'calendar'} />
        <Column grow>
          <Text weight="semibold" numberOfLines={2}>
            {label}
          </Text>
          <Text size="caption" tone="muted">
            <Text size="caption" weight="semibold" tone={statusTones[status]}>
              {t(`accounts.status.${status}`)}
            </Text>
            {lastSyncAt !== null &&
              ` · ${t('accounts.lastSync', { when: format.ago(lastSyncAt, now) })}`}
          </Text>
        </Column>
      </Row>
      <SyncProgress account={account} />
      {error !== null && <Notice tone="danger">{t(error as TextKey)}</Notice>}
      <ChipRow>
        <Chip
          label={t('accounts.reconnect')}
          spokenLabel={`${t('accounts.reconnect')}, ${label}`}
          emphasis={status !== 'connected'}
          disabled={!online}
          onPress={() => router.push({ pathname: connectPaths[kind], params: { accountId: id } })}
        />
        <Chip
          label={t('accounts.disconnect.action')}
          spokenLabel={`${t('accounts.disconnect.action')}, ${label}`}
          disabled={!online}
          onPress={() => onDisconnect(account)}
        />
      </ChipRow>
    </Card>
  );
}
