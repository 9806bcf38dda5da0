import { memo, type ReactElement } from 'react';

import type { Tone } from '@/constants/theme';
import { mayHaveBeenSent } from '@/domain/drafts/approval';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useIsUnsent } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Draft } from '@/types/draft';

import { PersonRow } from './PersonRow';

const tones: Partial<Record<Draft['status'], Tone>> = { failed: 'danger', sent: 'success' };

export const DraftRow = memo(function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const { id, status } = draft;
  const state =
    status === 'pending'
      ? t(`drafts.kinds.${draft.why.kind}`)
      : t(`drafts.status.${mayHaveBeenSent(draft) ? 'maybeSent' : status}`);
  return (
    <PersonRow
      title={draft.subject || t('drafts.noSubject')}
      name={draft.toName || draft.toEmail}
      details={[
        { text: state, tone: tones[status] },
        { text: format.ago(draft.decidedAt ?? draft.createdAt, now) },
      ]}
      isUnsent={useIsUnsent('drafts', id)}
      onPress={() => openRecord({ collection: 'drafts', id })}
    />
  );
});
