import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/Layout';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/use-text';
import type { Account } from '@/types/account';

import { SyncProgress } from '../accounts/SyncProgress';

/** Says why the list may be incomplete. */
export function MailboxNotices({ mailboxes }: { mailboxes: Account[] }): ReactElement | null {
  const t = useText();
  const behind = mailboxes.filter(
    ({ status, progress }) => status !== 'connected' || progress !== null,
  );
  if (behind.length === 0) return null;
  return (
    <Column gap="sm" style={styles.notices}>
      {behind.map((account) =>
        account.status === 'connected' ? (
          <SyncProgress key={account.id} account={account} />
        ) : (
          <RowGroup key={account.id}>
            <LinkRow
              icon="alert-triangle"
              tone="danger"
              title={t('mail.notSyncing')}
              detail={account.label}
              onPress={() => router.navigate('/accounts')}
            />
          </RowGroup>
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { marginBottom: space.md } });
