import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { goBack } from '@/lib/navigation';

/** Where a provider's sign-in lands. The form that began it reads the answer, so this only leaves. */
export function SignInReturnScreen(): ReactElement {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== 'success') goBack();
  }, []);
  return (
    <Screen>
      <Spinner />
    </Screen>
  );
}
