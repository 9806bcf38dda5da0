import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { SECOND } from '@/constants/time';
import { useRuntime } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

/** Shown until the profile first arrives, with a way out if it does not. */
export function OpeningScreen(): ReactElement {
  const t = useText();
  const { session } = useRuntime();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), 15 * SECOND);
    return () => clearTimeout(timer);
  }, []);

  const wayOut = (
    <>
      <Notice>{t('signIn.stillOpening')}</Notice>
      <Button
        kind="secondary"
        label={t('settings.signOut')}
        onPress={() => void session.signOut()}
      />
    </>
  );
  return (
    <Screen footer={isSlow && wayOut}>
      <Spinner />
    </Screen>
  );
}
