import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { passwordField } from '@/components/field-kinds';
import { ErrorNotice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useSession } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

import { CodeForm } from '../sign-in/CodeForm';
import { usePasswordSignIn, useRequestCode } from '../sign-in/use-sign-in';

/** Signs the same user in again, which keeps the device's copy and its unsent edits. */
export function SignInAgain({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const t = useText();
  const email = useSession(({ account }) => account?.records.profile?.email ?? '');
  const [password, setPassword] = useState('');
  const signIn = usePasswordSignIn();
  const requestCode = useRequestCode('signIn');
  if (requestCode.isSuccess)
    return <CodeForm email={email} purpose="signIn" onProved={onSignedIn} />;
  return (
    <>
      <TextField
        label={t('signIn.password')}
        value={password}
        onChangeText={setPassword}
        {...passwordField}
      />
      <ErrorNotice error={signIn.error ?? requestCode.error} />
      <Button
        label={t('signIn.modes.password.submit')}
        disabled={password === ''}
        busy={signIn.isPending}
        onPress={() => signIn.mutate({ email, password }, { onSuccess: onSignedIn })}
      />
      <Button
        kind="secondary"
        icon="mail"
        label={t('settings.sendCode')}
        busy={requestCode.isPending}
        onPress={() => requestCode.mutate(email)}
      />
    </>
  );
}
