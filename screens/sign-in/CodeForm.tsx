import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { codeField, newPasswordField } from '@/components/field-kinds';
import { FormField } from '@/components/FormField';
import { ErrorNotice, Notice } from '@/components/Notice';
import { useText } from '@/hooks/use-text';
import { newPassword, typedCode, type CodePurpose } from '@/types/sign-in';

import { useRedeem, useRequestCode } from './use-sign-in';

interface CodeFormProps {
  email: string;
  purpose: CodePurpose;
  /** From the mailed link. It takes the place of a typed code until a new mail is asked for. */
  linkSecret?: string;
  onProved?: () => void;
}

export function CodeForm({ email, purpose, linkSecret, onProved }: CodeFormProps): ReactElement {
  const t = useText();
  const redeem = useRedeem();
  const resend = useRequestCode(purpose);
  const secret = resend.isSuccess ? undefined : linkSecret;
  const schema = z.object({
    code: secret ? z.string() : typedCode,
    password: purpose === 'reset' ? newPassword : z.string(),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const submit = (): void =>
    void handleSubmit(({ code, password }) =>
      redeem.mutate(
        { email, secret: secret ?? code, newPassword: password || undefined },
        { onSuccess: onProved },
      ),
    )();

  return (
    <>
      {!secret && (
        <FormField
          control={control}
          name="code"
          label={t('signIn.code.label')}
          onSubmitEditing={submit}
          {...codeField}
        />
      )}
      {purpose === 'reset' && (
        <FormField
          control={control}
          name="password"
          label={t('signIn.newPassword')}
          onSubmitEditing={submit}
          {...newPasswordField}
        />
      )}
      <ErrorNotice error={redeem.error ?? resend.error} />
      {resend.isSuccess && !redeem.error && (
        <Notice tone="success" icon="mail">
          {t('signIn.code.resent')}
        </Notice>
      )}
      <Button
        label={t(`signIn.code.submit.${purpose}`)}
        busy={redeem.isPending || redeem.isSuccess}
        onPress={submit}
      />
      <Button
        kind="quiet"
        label={t('signIn.code.resend')}
        busy={resend.isPending}
        onPress={() => {
          redeem.reset();
          resend.mutate(email);
        }}
      />
    </>
  );
}
