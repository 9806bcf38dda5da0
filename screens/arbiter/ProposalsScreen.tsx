import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { ChipRow, Column } from '@/components/Layout';
import { List } from '@/components/List';
import { ChoiceRow, RowGroup } from '@/components/ListRows';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useIsReady } from '@/hooks/use-records';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import type { ContactProposal } from '@/types/contact-proposal';

import { useOpenProposals } from './use-open-proposals';
import { useRhythm } from './use-rhythm';

export function ProposalsScreen(): ReactElement {
  const t = useText();
  const online = useOnline();
  const proposals = useOpenProposals();
  const decide = useMutation(useTrpc().contacts.decideProposals.mutationOptions());
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback((id: string) => {
    setUnticked((before) => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);
  const ids = proposals.map(({ id }) => id);
  const accept = ids.filter((id) => !unticked.has(id));
  const count = accept.length;
  const header = <PageHeader title={t('arbiter.proposals.title')} />;

  function submit(): void {
    const onSuccess = (): void => {
      goBack();
      if (count > 0) showToast({ message: t('arbiter.proposals.added', { count }) });
    };
    decide.mutate({ accept, dismiss: ids.filter((id) => unticked.has(id)) }, { onSuccess });
  }

  if (proposals.length === 0)
    return <Screen header={header}>{decide.isPending ? <Spinner /> : <NoProposals />}</Screen>;
  return (
    <Screen
      scroll={false}
      header={header}
      offlineDetail={t('arbiter.needsConnection')}
      footer={
        <>
          <ErrorNotice error={decide.error} />
          <Button
            kind={count > 0 ? 'primary' : 'secondary'}
            label={
              count > 0
                ? t('arbiter.proposals.accept', { count })
                : t('arbiter.proposals.dismissAll')
            }
            busy={decide.isPending}
            disabled={!online}
            onPress={submit}
          />
        </>
      }
    >
      <List
        data={proposals}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProposalRow proposal={item} checked={!unticked.has(item.id)} onToggle={toggle} />
        )}
        ListHeaderComponent={
          <Column gap="xs" style={styles.intro}>
            <Text tone="muted">{t('arbiter.proposals.intro')}</Text>
            <ChipRow>
              <Chip
                label={t(count > 0 ? 'arbiter.proposals.untickAll' : 'arbiter.proposals.tickAll')}
                onPress={() => setUnticked(new Set(count > 0 ? ids : []))}
              />
            </ChipRow>
          </Column>
        }
      />
    </Screen>
  );
}

interface ProposalRowProps {
  proposal: ContactProposal;
  checked: boolean;
  onToggle: (id: string) => void;
}

const ProposalRow = memo(function ProposalRow({
  proposal,
  checked,
  onToggle,
}: ProposalRowProps): ReactElement {
  const { id, name, email } = proposal;
  const { summary } = useRhythm(proposal);
  return (
    <RowGroup>
      <ChoiceRow
        role="checkbox"
        title={name}
        detail={name === email ? summary : `${email}\n${summary}`}
        checked={checked}
        onChange={() => onToggle(id)}
      />
    </RowGroup>
  );
});

function NoProposals(): ReactElement {
  const t = useText();
  if (!useIsReady('contactProposals')) return <Spinner />;
  return (
    <EmptyState
      icon="mail"
      title={t('arbiter.proposals.empty.title')}
      message={t('arbiter.proposals.empty.message')}
    >
      <Button
        kind="secondary"
        label={t('arbiter.proposals.empty.action')}
        onPress={() => router.push('/accounts')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ intro: { paddingBottom: space.sm } });
