import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { LinkRow } from '@/components/ListRows';
import { useText } from '@/hooks/use-text';

import { useOpenProposals } from './use-open-proposals';

export function ProposalsCard(): ReactElement | null {
  const t = useText();
  const count = useOpenProposals().length;
  if (count === 0) return null;
  return (
    <Card highlighted style={styles.card}>
      <LinkRow
        icon="mail"
        title={t('arbiter.proposals.found', { count })}
        detail={t('arbiter.proposals.review')}
        onPress={() => router.push('/contact-proposals')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, marginBottom: 12 } });
