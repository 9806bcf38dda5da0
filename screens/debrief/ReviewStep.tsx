import { useMutation } from '@tanstack/react-query';
import { Fragment, useCallback, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DiscardGuard } from '@/components/DiscardGuard';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { groupBy } from '@/domain/lists';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import type { Findings } from '@/types/debrief';

import { FindingRow } from './FindingRow';
import { FindingSheet } from './FindingSheet';
import { reviewItemsOf, tickedFindings, type ReviewItem } from './review-items';

interface ReviewStepProps {
  id: string;
  findings: Findings;
  onBack: () => void;
}

export function ReviewStep({ id, findings, onBack }: ReviewStepProps): ReactElement {
  const t = useText();
  const online = useOnline();
  const [items, setItems] = useState(() => reviewItemsOf(findings));
  const [editing, setEditing] = useState<ReviewItem | null>(null);
  const [isEdited, setIsEdited] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const save = useMutation(useTrpc().debriefs.save.mutationOptions({ onSuccess: confirmByTouch }));
  const change = useCallback((changed: ReviewItem) => {
    setItems((all) => all.map((item) => (item.key === changed.key ? changed : item)));
  }, []);

  function finishEditing(edited: ReviewItem): void {
    if (edited !== editing) setIsEdited(true);
    change(edited);
    setEditing(null);
  }

  const chosen = tickedFindings(items);
  return (
    <Screen
      offlineDetail={t('debrief.offline')}
      header={
        <PageHeader
          title={t('debrief.review')}
          onLeave={isEdited ? () => setIsLeaving(true) : onBack}
        />
      }
      footer={
        <>
          <ErrorNotice error={save.error} />
          {chosen.followUps.length > 0 && (
            <Text centered size="caption" tone="muted">
              {t('debrief.draftsWait')}
            </Text>
          )}
          <Button
            label={t('common.save')}
            busy={save.isPending || save.isSuccess}
            disabled={!online}
            onPress={() => save.mutate({ id, chosen })}
          />
        </>
      }
    >
      {items.length === 0 && (
        <EmptyState
          icon="search"
          title={t('debrief.nothing.title')}
          message={t('debrief.nothing.message')}
        />
      )}
      {[...groupBy(items, ({ kind }) => kind)].map(([kind, ofKind]) => (
        <Fragment key={kind}>
          <SectionLabel>{t(`debrief.kinds.${kind}`)}</SectionLabel>
          {ofKind.map((item) => (
            <FindingRow key={item.key} item={item} onChange={change} onEdit={setEditing} />
          ))}
        </Fragment>
      ))}
      {editing && <FindingSheet item={editing} onDone={finishEditing} />}
      {isLeaving && (
        <ConfirmSheet
          title={t('common.discard.title')}
          message={t('debrief.backToAccount')}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={onBack}
          onClose={() => setIsLeaving(false)}
        />
      )}
      <DiscardGuard isDirty={isEdited} isSaved={() => save.isSuccess} />
    </Screen>
  );
}
