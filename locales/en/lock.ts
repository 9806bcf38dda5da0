export const lock = {
  title: 'Dayward is locked',
  subtitle: 'Unlock with your face, fingerprint or passcode.',
  unlock: 'Unlock',
  prompt: 'Unlock Dayward',
  turnOff: 'Turn off the Dayward lock',
  useSignIn: 'Sign in instead',
  signInAgain: 'Sign in again to open it.',
  noScreenLock: 'This device has no screen lock, so sign in again to open Dayward.',
  setting: 'Biometric lock',
  settingDetail: 'At start, and after 5 minutes away',
  notEnrolled: 'Set up a face or fingerprint on this device first',
};
