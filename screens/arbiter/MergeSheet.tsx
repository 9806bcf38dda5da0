import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ContactSheet } from '@/components/ContactSheet';
import { Text } from '@/components/Text';
import { useRecordLayer } from '@/hooks/use-records';
import { useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { showToast } from '@/lib/toast';
import type { Contact } from '@/types/contact';

export function MergeSheet({
  kept,
  onClose,
}: {
  kept: Contact;
  onClose: () => void;
}): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const [duplicate, setDuplicate] = useState<Contact>();
  const merge = useMutation(
    useTrpc().contacts.merge.mutationOptions({
      onSuccess() {
        onClose();
        showToast({ message: t('arbiter.merge.done') });
      },
    }),
  );

  if (!duplicate) {
    return (
      <ContactSheet
        title={t('arbiter.merge.title')}
        hiddenId={kept.id}
        onPick={(id) => setDuplicate(records.get('contacts', id))}
        onClose={onClose}
      >
        <Text size="caption" tone="muted">
          {t('arbiter.merge.choose', { name: kept.name })}
        </Text>
      </ContactSheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('arbiter.merge.question')}
      message={t('arbiter.merge.effect', { kept: kept.name, duplicate: duplicate.name })}
      confirmLabel={t('arbiter.merge.confirm')}
      busy={merge.isPending}
      error={merge.error}
      onConfirm={() => merge.mutate({ keptId: kept.id, duplicateId: duplicate.id })}
      onClose={onClose}
    />
  );
}
