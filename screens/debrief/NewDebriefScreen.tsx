import { useLocalSearchParams } from 'expo-router';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactElement } from 'react';

import { useTable } from '@/hooks/use-records';

import { DebriefSteps } from './DebriefSteps';

/** Carries on with the meeting's account, where one was begun. */
export function NewDebriefScreen(): ReactElement {
  const { meetingId } = useLocalSearchParams<{ meetingId?: string }>();
  const [newId] = useState(() => nanoid());
  const id = useTable('debriefs', ({ all, byId }) =>
    byId.has(newId) ? newId : (all.find((each) => each.meetingId === meetingId)?.id ?? newId),
  );
  return <DebriefSteps key={id} id={id} meetingId={meetingId ?? null} />;
}
