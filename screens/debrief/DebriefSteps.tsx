import { useState, type ReactElement } from 'react';

import { useRecord } from '@/hooks/use-records';
import type { Findings } from '@/types/debrief';

import { AccountStep } from './AccountStep';
import { ReviewStep } from './ReviewStep';
import { SavedStep } from './SavedStep';

interface DebriefStepsProps {
  /** The record is created with the first word. */
  id: string;
  meetingId: string | null;
}

export function DebriefSteps({ id, meetingId }: DebriefStepsProps): ReactElement {
  const debrief = useRecord('debriefs', id);
  const [findings, setFindings] = useState<Findings | null>(null);
  if (debrief?.savedAt) return <SavedStep debrief={debrief} />;
  if (findings) return <ReviewStep id={id} findings={findings} onBack={() => setFindings(null)} />;
  return <AccountStep id={id} meetingId={meetingId} debrief={debrief} onRead={setFindings} />;
}
