import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import type { TextKey } from '@/locales';
import type { Draft } from '@/types/draft';

/** What became of the last decision. Nothing while there is none. */
export function Outcome({ draft }: { draft: Draft }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const { status, error, serverReply, refused, rejectReason } = draft;
  const at = draft.decidedAt ?? draft.createdAt;
  const when = { date: format.longDate(at), time: format.time(at) };

  if (status === 'failed')
    return (
      <Notice tone="danger">
        {t((error ?? 'errors.unexpected') as TextKey)}
        {serverReply && ` ${t('drafts.outcome.serverReply', { reply: serverReply })}`}
      </Notice>
    );
  if (status === 'rejected')
    return (
      <Notice icon="x-circle">
        {t('drafts.outcome.rejected', when)}
        {rejectReason && ` ${t('drafts.outcome.reason', { reason: rejectReason })}`}
      </Notice>
    );
  if (status !== 'sent') return null;
  return (
    <>
      <Notice tone="success" icon="check-circle">
        {t('drafts.outcome.sent', when)}
      </Notice>
      {refused.length > 0 && (
        <Notice tone="danger">
          {t('drafts.outcome.refused', { addresses: refused.join(', ') })}
        </Notice>
      )}
    </>
  );
}
