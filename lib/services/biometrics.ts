/** The strongest way in which this device can tell who holds it. */
export type DeviceSecurity = 'biometrics' | 'passcode' | 'none';

export interface Biometrics {
  security: () => Promise<DeviceSecurity>;
  /** Shows the system's prompt, which falls back to the passcode. False on cancel or failure. */
  confirm: (texts: { prompt: string; cancel: string }) => Promise<boolean>;
  /** For a system that takes its app-switcher picture before the app can cover itself. */
  hideFromSwitcher: (hidden: boolean) => Promise<void>;
}
