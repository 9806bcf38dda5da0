import { router } from 'expo-router';

/** A screen opened from a link or a widget has nothing behind it, so it leaves for Atlas. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
