import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { useText } from '@/hooks/use-text';
import type { TextKey } from '@/locales';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to react-hook-form. The schema's messages are text keys. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const t = useText();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
        <TextField
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={error && t(error.message as TextKey, { defaultValue: t('errors.invalidInput') })}
          {...rest}
        />
      )}
    />
  );
}
