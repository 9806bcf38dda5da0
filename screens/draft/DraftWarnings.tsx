import type { ReactElement } from 'react';

import { ChipRow, Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { SourceChip } from '@/components/SourceChip';
import { isOpen } from '@/domain/commitments';
import { isUndecided } from '@/domain/drafts/approval';
import { useRecord, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import type { Draft } from '@/types/draft';

/** What the user should know before approving. */
export function DraftWarnings({ draft }: { draft: Draft }): ReactElement | null {
  const t = useText();
  const { thread, source } = draft;
  const contact = useRecord('contacts', draft.contactId);
  const commitment = useRecord(
    'commitments',
    source?.collection === 'commitments' ? source.id : null,
  );
  const newerMail = useTable('messages', ({ all }) =>
    all
      .filter(({ threadId, receivedAt }) => threadId === thread?.id && receivedAt > thread.latestAt)
      .sort((a, b) => b.receivedAt - a.receivedAt)
      .at(0),
  );
  if (!isUndecided(draft)) return null;
  return (
    <>
      {newerMail && (
        <Column gap="xs">
          <Notice tone="gold" icon="alert-triangle">
            {t('drafts.warnings.newerMail')}
          </Notice>
          <ChipRow>
            <SourceChip
              source={{ collection: 'messages', id: newerMail.id }}
              label={t('drafts.warnings.readNewerMail')}
            />
          </ChipRow>
        </Column>
      )}
      {commitment && !isOpen(commitment) && (
        <Notice tone="gold" icon="alert-triangle">
          {t('drafts.warnings.closed')}
        </Notice>
      )}
      {contact?.emails.length === 0 && (
        <Notice tone="gold" icon="at-sign">
          {t('drafts.warnings.noAddress', { name: contact.name })}
        </Notice>
      )}
      {draft.fromTemplate && <Notice>{t('drafts.warnings.template')}</Notice>}
    </>
  );
}
