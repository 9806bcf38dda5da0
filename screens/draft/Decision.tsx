import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { isClosed, isUndecided, mayHaveBeenSent } from '@/domain/drafts/approval';
import { useRecordLayer } from '@/hooks/use-records';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import type { Records } from '@/lib/records/records';
import { hideToast } from '@/lib/toast';
import type { Draft } from '@/types/draft';

import { Outcome } from './Outcome';
import { RejectSheet } from './RejectSheet';

function rememberAddress(records: Records, { contactId, toEmail }: Draft): void {
  if (contactId && records.get('contacts', contactId)?.emails.length === 0)
    records.update('contacts', contactId, { emails: [toEmail.toLowerCase()] });
}

export function Decision({ draft }: { draft: Draft }): ReactElement {
  const t = useText();
  const trpc = useTrpc();
  const online = useOnline();
  const records = useRecordLayer();
  const [question, setQuestion] = useState<'reject' | 'resend' | null>(null);
  const approval = useMutation(
    trpc.drafts.approve.mutationOptions({
      onSuccess: ({ status }) => status === 'sent' && rememberAddress(records, draft),
    }),
  );
  const isRewriting = useIsMutating({ mutationKey: trpc.drafts.rewrite.mutationKey() }) > 0;
  if (isClosed(draft)) return <Outcome draft={draft} />;

  function approve(): void {
    setQuestion(null);
    hideToast();
    confirmByTouch();
    approval.mutate({ id: draft.id, shown: draft });
  }

  const isSending = approval.isPending || !isUndecided(draft);
  const label = draft.status === 'failed' ? 'common.retry' : 'drafts.approve';
  return (
    <>
      <ErrorNotice error={approval.error} />
      {!isSending && <Outcome draft={draft} />}
      {draft.status === 'pending' && !approval.error && (
        <Text centered size="caption" tone="muted">
          {t('drafts.promise')}
        </Text>
      )}
      <Row style={styles.buttons}>
        <Button
          kind="secondary"
          label={t('drafts.reject.action')}
          disabled={!online || isSending}
          onPress={() => setQuestion('reject')}
          style={styles.reject}
        />
        <Button
          icon="send"
          label={t(isSending ? 'drafts.status.sending' : label)}
          busy={isSending}
          disabled={!online || isRewriting}
          onPress={mayHaveBeenSent(draft) ? () => setQuestion('resend') : approve}
          style={styles.approve}
        />
      </Row>
      {question === 'reject' && <RejectSheet id={draft.id} onClose={() => setQuestion(null)} />}
      {question === 'resend' && (
        <ConfirmSheet
          title={t('drafts.resend.title')}
          message={t('drafts.resend.message')}
          confirmLabel={t('drafts.resend.confirm')}
          onConfirm={approve}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  reject: { flexGrow: 1 },
  approve: { flexGrow: 8 },
});
