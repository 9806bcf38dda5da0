import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRuntime } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

import { BrandPage } from '../sign-in/BrandPage';
import { SignInAgain } from './SignInAgain';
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
