import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LinkRow, RowGroup } from '@/components/ListRows';
import { contactsToVCard } from '@/domain/contacts/write-vcard';
import { useRecords } from '@/hooks/use-records';
import { useOnline, useRuntime } from '@/hooks/use-runtime';
import { useErrorToast, useText } from '@/hooks/use-text';
import { exportEverything } from '@/lib/export-data';

import { DeleteAllSetting } from './DeleteAllSetting';

export function DataActions(): ReactElement {
  const t = useText();
  const online = useOnline();
  const onError = useErrorToast();
  const { api, services } = useRuntime();
  const contacts = useRecords('contacts');
  const exportAll = useMutation({
    mutationFn: async () => services.files.share(await exportEverything(api)),
    onError,
  });
  const exportContacts = useMutation({
    mutationFn: () =>
      services.files.share({
        name: 'dayward-contacts.vcf',
        mimeType: 'text/vcard',
        text: contactsToVCard(contacts),
      }),
    onError,
  });
  return (
    <RowGroup label={t('settings.yourData')}>
      <LinkRow
        icon="download"
        title={t('privacy.export.all')}
        detail={t(exportAll.isPending ? 'privacy.export.busy' : 'privacy.export.allDetail')}
        disabled={!online || exportAll.isPending}
        onPress={exportAll.mutate}
      />
      <LinkRow
        icon="users"
        title={t('privacy.export.contacts')}
        detail={t('privacy.export.contactsDetail')}
        disabled={contacts.length === 0}
        onPress={exportContacts.mutate}
      />
      <DeleteAllSetting />
    </RowGroup>
  );
}
