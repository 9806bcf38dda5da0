import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function confirmByTouch(): void {
  // Not every device can vibrate.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
