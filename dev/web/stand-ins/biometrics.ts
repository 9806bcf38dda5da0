import type { Biometrics, DeviceSecurity } from '@/lib/services/biometrics';

/** A dialog plays the system's prompt. `localStorage.deviceSecurity` plays other kinds of phone. */
export const biometrics: Biometrics = {
  security: () =>
    Promise.resolve((localStorage.getItem('deviceSecurity') ?? 'biometrics') as DeviceSecurity),
  // A dialog stops the page, so the lock screen gets a moment to be drawn first.
  confirm: ({ prompt }) =>
    new Promise((resolve) =>
      setTimeout(() => resolve(confirm(`${prompt}\n(stand-in for the biometric prompt)`)), 100),
    ),
  hideFromSwitcher: () => Promise.resolve(),
};
