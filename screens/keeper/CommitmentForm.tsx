import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ContactPicker } from '@/components/ContactPicker';
import { DateField } from '@/components/DateField';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { PageHeader } from '@/components/Headers';
import { MissingScreen } from '@/components/MissingScreen';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { pick } from '@/domain/records/edits';
import { useFetchedRecord, useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { COMMITMENT_CHARACTERS, commitmentSchema, directionSchema } from '@/types/commitment';

const formSchema = commitmentSchema.pick({ direction: true, contactId: true, dueAt: true }).extend({
  text: z.string().trim().min(1, 'keeper.form.textMissing').pipe(commitmentSchema.shape.text),
  isDueUnreadable: z
    .boolean()
    .optional()
    .refine((is) => !is),
});
type Values = Omit<z.output<typeof formSchema>, 'isDueUnreadable'>;

interface CommitmentFormProps {
  title: string;
  initial: z.input<typeof formSchema>;
  onSave: (values: Values, changedFields: string[]) => void;
}

function CommitmentForm({ title, initial, onSave }: CommitmentFormProps): ReactElement {
  const t = useText();
  const isSaved = useRef(false);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initial,
  });
  const { dirtyFields, errors, isSubmitted } = formState;
  const direction = useWatch({ control, name: 'direction' });

  function save(): void {
    void handleSubmit(({ isDueUnreadable: _, ...values }) => {
      if (isSaved.current) return;
      isSaved.current = true;
      onSave(values, Object.keys(dirtyFields));
      confirmByTouch();
      goBack();
    })();
  }

  return (
    <Screen
      header={<PageHeader title={title} leave="close" />}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <SegmentedTabs
        options={directionSchema.options.map((value) => ({
          value,
          label: t(`keeper.tabs.${value}`),
        }))}
        value={direction}
        onChange={(value) => setValue('direction', value, { shouldDirty: true })}
      />
      <FormField
        control={control}
        name="text"
        label={t('keeper.form.text')}
        placeholder={t('keeper.form.textPlaceholder')}
        multiline
        autoFocus={!initial.text}
        maxLength={COMMITMENT_CHARACTERS}
      />
      <Controller
        control={control}
        name="dueAt"
        render={({ field }) => (
          <DateField
            label={t('keeper.form.due')}
            value={field.value ?? null}
            error={errors.isDueUnreadable && t('keeper.date.unreadable')}
            onChange={(dueAt, isUnreadable) => {
              field.onChange(dueAt);
              setValue('isDueUnreadable', isUnreadable, { shouldValidate: isSubmitted });
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="contactId"
        render={({ field }) => (
          <ContactPicker
            label={t(`keeper.form.person.${direction}`)}
            value={field.value ?? null}
            onChange={field.onChange}
          />
        )}
      />
      <DiscardGuard isDirty={Object.keys(dirtyFields).length > 0} isSaved={() => isSaved.current} />
    </Screen>
  );
}

export function NewCommitmentScreen(): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const params = useLocalSearchParams<{ contactId?: string; direction?: string }>();
  const direction = params.direction === 'owed' ? 'owed' : 'owe';

  function add(values: Values): void {
    records.create('commitments', { ...values, createdAt: Date.now() });
    showToast({ message: t('keeper.toast.added', { tab: t(`keeper.tabs.${values.direction}`) }) });
  }

  return (
    <CommitmentForm
      title={t('keeper.form.newTitle')}
      initial={{ direction, text: '', contactId: params.contactId ?? null, dueAt: null }}
      onSave={add}
    />
  );
}

export function EditCommitmentScreen(): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, isLoading } = useFetchedRecord('commitments', id);
  if (!record) return <MissingScreen title={t('keeper.form.editTitle')} isLoading={isLoading} />;
  return (
    <CommitmentForm
      title={t('keeper.form.editTitle')}
      initial={record}
      onSave={(values, changed) => records.update('commitments', id, pick(values, changed))}
    />
  );
}
