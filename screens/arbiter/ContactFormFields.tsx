import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';

import { addressField } from '@/components/field-kinds';
import { FormField } from '@/components/FormField';
import { localeCodes, ownLanguageNames } from '@/constants/locales';
import { useText } from '@/hooks/use-text';

import { ChoiceField } from './ChoiceField';
import type { ContactFields, ContactFormValues } from './contact-form';
import { LastContactField } from './LastContactField';

export function ContactFormFields({
  control,
}: {
  control: Control<ContactFormValues, unknown, ContactFields>;
}): ReactElement {
  const t = useText();
  const automatic = { value: null, label: t('arbiter.form.automatic') };
  const languages = localeCodes.map((value) => ({ value, label: ownLanguageNames[value] }));
  const tones = (['formal', 'informal'] as const).map((value) => ({
    value,
    label: t(`arbiter.form.${value}`),
  }));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('arbiter.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={200}
      />
      <FormField
        control={control}
        name="emails"
        label={t('arbiter.form.emails')}
        hint={t('arbiter.form.emailsHint')}
        {...addressField}
      />
      <FormField
        control={control}
        name="company"
        label={t('arbiter.form.company')}
        autoCapitalize="words"
        maxLength={200}
      />
      <FormField
        control={control}
        name="cadenceDays"
        label={t('arbiter.form.cadence')}
        hint={t('arbiter.form.cadenceHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="lastInteractionAt"
        render={({ field: { value, onChange } }) => (
          <LastContactField value={value} onChange={onChange} />
        )}
      />
      <FormField control={control} name="notes" label={t('arbiter.form.notes')} multiline />
      <Controller
        control={control}
        name="language"
        render={({ field: { value, onChange } }) => (
          <ChoiceField
            label={t('arbiter.form.language')}
            options={[automatic, ...languages]}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="formality"
        render={({ field: { value, onChange } }) => (
          <ChoiceField
            label={t('arbiter.form.tone')}
            options={[automatic, ...tones]}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}
