import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PageHeader } from '@/components/Headers';
import { MissingScreen } from '@/components/MissingScreen';
import { Screen } from '@/components/Screen';
import { useFetchedRecord } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

import { Decision } from './Decision';
import { DraftWarnings } from './DraftWarnings';
import { Letter } from './Letter';
import { PreparingDraft } from './PreparingDraft';
import { WhyCard } from './WhyCard';

function StoredDraft({ id }: { id: string }): ReactElement {
  const t = useText();
  const { record: draft, isLoading } = useFetchedRecord('drafts', id);
  if (!draft) return <MissingScreen title={t('drafts.title')} isLoading={isLoading} />;
  return (
    <Screen
      header={<PageHeader title={t('drafts.title')} />}
      footer={<Decision draft={draft} />}
      offlineDetail={t('drafts.offline')}
    >
      <WhyCard draft={draft} />
      <DraftWarnings draft={draft} />
      <Letter draft={draft} />
    </Screen>
  );
}

export function DraftScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <PreparingDraft /> : <StoredDraft key={id} id={id} />;
}
