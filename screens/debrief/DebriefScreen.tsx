import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/MissingScreen';
import { useFetchedRecord } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

import { DebriefSteps } from './DebriefSteps';

export function DebriefScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, isLoading } = useFetchedRecord('debriefs', id);
  if (!record) return <MissingScreen title={t('debrief.title')} isLoading={isLoading} />;
  return <DebriefSteps key={id} id={id} meetingId={record.meetingId} />;
}
