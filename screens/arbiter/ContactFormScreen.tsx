import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { PageHeader } from '@/components/Headers';
import { MissingScreen } from '@/components/MissingScreen';
import { Screen } from '@/components/Screen';
import { pick } from '@/domain/records/edits';
import { useFetchedRecord, useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import type { Contact } from '@/types/contact';

import { contactFormSchema, formValuesOf, type ContactFields } from './contact-form';
import { ContactFormFields } from './ContactFormFields';

export function NewContactScreen(): ReactElement {
  return <ContactForm />;
}

export function EditContactScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, isLoading } = useFetchedRecord('contacts', id);
  return record ? (
    <ContactForm contact={record} />
  ) : (
    <MissingScreen title={t('arbiter.form.edit')} isLoading={isLoading} />
  );
}

function ContactForm({ contact }: { contact?: Contact }): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const isSaved = useRef(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: formValuesOf(contact),
  });
  const { isDirty, dirtyFields } = formState;

  function save(fields: ContactFields): void {
    if (isSaved.current) return;
    const added = fields.emails.filter((email) => !contact?.emails.includes(email));
    if (records.all('contacts').some(({ emails }) => emails.some((email) => added.includes(email))))
      return setError(
        'emails',
        { message: 'arbiter.form.errors.emailTaken' },
        { shouldFocus: true },
      );

    if (contact) {
      // Only what was changed here, so that mail synced meanwhile keeps its last interaction.
      records.update('contacts', contact.id, pick<unknown>(fields, Object.keys(dirtyFields)));
    } else {
      records.create('contacts', fields);
      showToast({ message: t('arbiter.form.added', { name: fields.name }) });
    }
    isSaved.current = true;
    confirmByTouch();
    goBack();
  }

  return (
    <Screen
      header={
        <PageHeader leave="close" title={t(contact ? 'arbiter.form.edit' : 'arbiter.form.new')} />
      }
      footer={<Button label={t('common.save')} onPress={() => void handleSubmit(save)()} />}
    >
      <ContactFormFields control={control} />
      <DiscardGuard isDirty={isDirty} isSaved={() => isSaved.current} />
    </Screen>
  );
}
