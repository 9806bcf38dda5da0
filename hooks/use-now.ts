import createContextHook from '@nkzw/create-context-hook';
import { startTransition, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE } from '@/constants/time';

/** The time for drawing. It moves on each minute, and when the app comes forward. */
export const [ClockProvider, useNow] = createContextHook((): number => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    // Every row that shows a time is drawn again, which must not hold up a tap.
    const tick = (): void => startTransition(() => setNow(Date.now()));
    const timer = setTimeout(tick, MINUTE - (now % MINUTE));
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [now]);
  return now;
});
