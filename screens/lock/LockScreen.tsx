import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useRuntime, useSession } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

import { BrandPage } from '../sign-in/BrandPage';
import { CodeForm } from '../sign-in/CodeForm';
import { passwordField } from '../sign-in/field-kinds';
import { usePasswordSignIn, useRequestCode } from '../sign-in/use-sign-in';
import { useConfirmOwner, useDeviceSecurity } from './use-biometrics';

export function LockScreen(): ReactElement {
  const t = useText();
  const { lock } = useRuntime();
  const security = useDeviceSecurity();
  const confirmOwner = useConfirmOwner();
  const [prefersSignIn, setPrefersSignIn] = useState(false);
  const canPrompt = security !== undefined && security !== 'none';
  const admit = (): void => lock.setState({ isAdmitted: true });
  const prompt = (): void => confirmOwner('lock.prompt', admit);

  const promptUnasked = useEffectEvent(prompt);
  useEffect(() => {
    if (canPrompt) promptUnasked();
  }, [canPrompt]);

  if (security === 'none' || prefersSignIn) {
    return (
      <BrandPage
        title={t('lock.title')}
        subtitle={t(canPrompt ? 'lock.signInAgain' : 'lock.noScreenLock')}
      >
        <SignInAgain onSignedIn={admit} />
        {canPrompt && (
          <Button kind="quiet" label={t('common.back')} onPress={() => setPrefersSignIn(false)} />
        )}
      </BrandPage>
    );
  }
  return (
    <BrandPage title={t('lock.title')} subtitle={t('lock.subtitle')}>
      <Button icon="unlock" label={t('lock.unlock')} onPress={prompt} />
      <Button kind="quiet" label={t('lock.useSignIn')} onPress={() => setPrefersSignIn(true)} />
    </BrandPage>
  );
}

/** Signs the same user in again, which keeps the device's copy and its unsent edits. */
function SignInAgain({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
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
