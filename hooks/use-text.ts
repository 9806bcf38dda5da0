import createContextHook from '@nkzw/create-context-hook';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { explainFailure } from '@/lib/api';
import { showToast } from '@/lib/toast';
import type { Translate } from '@/locales';

/** One `useTranslation` serves the whole app, since each copies the i18next instance as it mounts. */
export const [TextProvider, useText] = createContextHook((): Translate => useTranslation().t);

/** Words any failure for the user. */
export function useErrorText(): (error: unknown) => string {
  const t = useText();
  return useCallback(
    (error) => {
      const { code, params } = explainFailure(error);
      return t(code, params);
    },
    [t],
  );
}

/** For a failure that has no place of its own on the screen. */
export function useErrorToast(): (error: unknown) => void {
  const errorText = useErrorText();
  return useCallback(
    (error) => {
      // After sign-out it would show to whoever comes next.
      if (explainFailure(error).code !== 'errors.signedOut')
        showToast({ message: errorText(error) });
    },
    [errorText],
  );
}
