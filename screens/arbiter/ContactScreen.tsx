import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { LinkRow, RowGroup, SwitchRow } from '@/components/ListRows';
import { MissingScreen } from '@/components/MissingScreen';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useFetchedRecord, useRecordLayer } from '@/hooks/use-records';
import { useRemoveWithUndo } from '@/hooks/use-remove-with-undo';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { chatHref } from '@/lib/links';
import { goBack } from '@/lib/navigation';
import type { Contact } from '@/types/contact';

import { ContactDrafts, ContactHistory, ContactPromises } from './ContactRecords';
import { ContactSummary } from './ContactSummary';
import { MergeSheet } from './MergeSheet';

export function ContactScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: contact, isLoading } = useFetchedRecord('contacts', id);
  if (!contact) return <MissingScreen title={t('arbiter.person.title')} isLoading={isLoading} />;
  return (
    <Screen
      header={
        <PageHeader title={t('arbiter.person.title')}>
          <IconButton
            icon="edit-2"
            label={t('arbiter.form.edit')}
            onPress={() => router.push({ pathname: '/contact/edit', params: { id } })}
          />
        </PageHeader>
      }
    >
      <ContactSummary contact={contact} />
      {contact.notes !== '' && (
        <Card>
          <SectionLabel>{t('arbiter.form.notes')}</SectionLabel>
          <Text selectable>{contact.notes}</Text>
        </Card>
      )}
      <ContactPromises contact={contact} direction="owe" />
      <ContactPromises contact={contact} direction="owed" />
      <ContactDrafts contact={contact} />
      <ContactHistory contact={contact} />
      <ContactOptions contact={contact} />
    </Screen>
  );
}

function ContactOptions({ contact }: { contact: Contact }): ReactElement {
  const t = useText();
  const online = useOnline();
  const records = useRecordLayer();
  const removeWithUndo = useRemoveWithUndo('contacts');
  const [isMerging, setMerging] = useState(false);
  const { id, name } = contact;

  function remove(): void {
    goBack();
    removeWithUndo(id, t('arbiter.person.deleted', { name }));
  }

  return (
    <>
      <RowGroup label={t('arbiter.person.options')}>
        <LinkRow
          icon="plus"
          title={t('arbiter.person.addPromise')}
          onPress={() => router.push({ pathname: '/commitment/new', params: { contactId: id } })}
        />
        <LinkRow
          icon="message-circle"
          title={t('arbiter.ask')}
          onPress={() => router.push(chatHref('arbiter', { collection: 'contacts', id }))}
        />
        <SwitchRow
          icon="bell-off"
          title={t('arbiter.person.mute')}
          detail={t('arbiter.person.muteDetail')}
          checked={contact.muted}
          onChange={(muted) => records.update('contacts', id, { muted })}
        />
        <LinkRow
          icon="git-merge"
          title={t('arbiter.merge.title')}
          detail={online ? undefined : t('arbiter.needsConnection')}
          disabled={!online}
          onPress={() => setMerging(true)}
        />
        <LinkRow icon="trash-2" tone="danger" title={t('arbiter.person.delete')} onPress={remove} />
      </RowGroup>
      {isMerging && <MergeSheet kept={contact} onClose={() => setMerging(false)} />}
    </>
  );
}
