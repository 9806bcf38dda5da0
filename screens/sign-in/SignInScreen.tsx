import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { newPasswordField, ownAddressField, passwordField } from '@/components/field-kinds';
import { FormField } from '@/components/FormField';
import { ErrorNotice } from '@/components/Notice';
import { useText } from '@/hooks/use-text';
import { newPassword, typedEmail } from '@/types/sign-in';

import { BrandPage } from './BrandPage';
import { CodeForm } from './CodeForm';
import { usePasswordSignIn, useRegister, useRequestCode } from './use-sign-in';

const emailOnly = z.object({ name: z.string(), email: typedEmail, password: z.string() });
const schemas = {
  password: emailOnly.extend({ password: z.string().min(1, 'signIn.errors.noPassword') }),
  register: emailOnly.extend({ name: z.string().trim().max(100), password: newPassword }),
  link: emailOnly,
  reset: emailOnly,
};
type Mode = keyof typeof schemas;

export function SignInScreen(): ReactElement {
  const t = useText();
  const [mode, setMode] = useState<Mode>('password');
  const purpose = mode === 'reset' ? 'reset' : 'signIn';
  const signIn = usePasswordSignIn();
  const register = useRegister();
  const requestCode = useRequestCode(purpose);
  const action = { password: signIn, register, link: requestCode, reset: requestCode }[mode];
  const { control, handleSubmit, clearErrors } = useForm({
    resolver: zodResolver(schemas[mode]),
    defaultValues: { name: '', email: '', password: '' },
  });

  const submit = (): void =>
    void handleSubmit((values) => {
      if (mode === 'password') signIn.mutate(values);
      else if (mode === 'register') register.mutate(values);
      else requestCode.mutate(values.email);
    })();

  function switchTo(next: Mode): void {
    action.reset();
    clearErrors();
    setMode(next);
  }
  const back = (
    <Button kind="quiet" label={t('signIn.backToSignIn')} onPress={() => switchTo('password')} />
  );

  if (requestCode.isSuccess) {
    return (
      <BrandPage
        title={t('signIn.code.title')}
        subtitle={t('signIn.code.sentTo', { email: requestCode.variables })}
      >
        <CodeForm email={requestCode.variables} purpose={purpose} />
        {back}
      </BrandPage>
    );
  }
  return (
    <BrandPage
      title={t(`signIn.modes.${mode}.title`)}
      subtitle={t(`signIn.modes.${mode}.subtitle`)}
    >
      {mode === 'register' && (
        <FormField
          control={control}
          name="name"
          label={t('settings.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        onSubmitEditing={submit}
        {...ownAddressField}
      />
      {mode === 'password' && (
        <FormField
          control={control}
          name="password"
          label={t('signIn.password')}
          onSubmitEditing={submit}
          {...passwordField}
        />
      )}
      {mode === 'register' && (
        <FormField
          control={control}
          name="password"
          label={t('signIn.password')}
          hint={t('signIn.errors.shortPassword')}
          onSubmitEditing={submit}
          {...newPasswordField}
        />
      )}
      <ErrorNotice error={action.error} />
      <Button label={t(`signIn.modes.${mode}.submit`)} busy={action.isPending} onPress={submit} />
      {mode === 'password' ? (
        <>
          <Button
            kind="secondary"
            icon="mail"
            label={t('signIn.modes.link.offer')}
            onPress={() => switchTo('link')}
          />
          <Button
            kind="quiet"
            label={t('signIn.modes.register.offer')}
            onPress={() => switchTo('register')}
          />
          <Button
            kind="quiet"
            label={t('signIn.modes.reset.offer')}
            onPress={() => switchTo('reset')}
          />
        </>
      ) : (
        back
      )}
    </BrandPage>
  );
}
