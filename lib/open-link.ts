import { openBrowserAsync } from 'expo-web-browser';

import { colors } from '@/constants/theme';

/** Opens a web page over the app. Links of any other kind, which could start an app, are ignored. */
export function openLink(url: string): void {
  if (!/^https?:\/\//i.test(url)) return;
  // A second tap while the browser is opening is refused, and needs no answer.
  openBrowserAsync(url, { toolbarColor: colors.ground, controlsColor: colors.gold }).catch(
    () => undefined,
  );
}
