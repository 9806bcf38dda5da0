import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ContactPicker } from '@/components/ContactPicker';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { MissingScreen } from '@/components/MissingScreen';
import { Screen } from '@/components/Screen';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useIsReady, useRecord, useRecordLayer } from '@/hooks/use-records';
import { useRemoveWithUndo } from '@/hooks/use-remove-with-undo';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import type { Meeting } from '@/types/meeting';

import { formOf, meetingFormSchema, meetingOf, type MeetingForm } from './meeting-form';
import { MeetingTimeFields } from './MeetingTimeFields';

function Form({ meeting }: { meeting?: Meeting }): ReactElement {
  const t = useText();
  const { timezone } = useProfile();
  const records = useRecordLayer();
  const removeWithUndo = useRemoveWithUndo('meetings');
  const isSaved = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(meetingFormSchema),
    defaultValues: formOf(meeting, useNow(), timezone),
  });

  function save(form: MeetingForm): void {
    isSaved.current = true;
    confirmByTouch();
    const fields = meetingOf(form, timezone);
    if (!meeting) return router.replace(`/meeting/${records.create('meetings', fields)}`);
    records.update('meetings', meeting.id, fields);
    goBack();
  }

  function remove(id: string): void {
    isSaved.current = true;
    router.dismissTo('/meetings');
    removeWithUndo(id, t('meetings.form.deleted'));
  }

  return (
    <Screen
      header={
        <PageHeader leave="close" title={t(meeting ? 'meetings.form.edit' : 'meetings.form.new')}>
          {meeting && (
            <IconButton
              icon="trash-2"
              tone="danger"
              label={t('common.delete')}
              onPress={() => remove(meeting.id)}
            />
          )}
        </PageHeader>
      }
      footer={<Button label={t('common.save')} onPress={() => void handleSubmit(save)()} />}
    >
      <FormField control={control} name="title" label={t('meetings.form.title')} maxLength={500} />
      <MeetingTimeFields control={control} />
      <Controller
        control={control}
        name="attendeeContactIds"
        render={({ field: { value, onChange } }) => (
          <ContactPicker
            multiple
            label={t('meetings.attendees')}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="location"
        label={t('meetings.form.location')}
        maxLength={500}
      />
      <DiscardGuard isDirty={formState.isDirty} isSaved={() => isSaved.current} />
    </Screen>
  );
}

export function MeetingFormScreen(): ReactElement {
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  const meeting = useRecord('meetings', edit);
  const isReady = useIsReady('meetings');
  return edit && !meeting ? <MissingScreen isLoading={!isReady} /> : <Form meeting={meeting} />;
}
