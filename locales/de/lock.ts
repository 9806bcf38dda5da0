import type { lock as english } from '../en/lock';

export const lock: typeof english = {
  title: 'Dayward ist gesperrt',
  subtitle: 'Entsperren Sie mit Gesicht, Fingerabdruck oder Code.',
  unlock: 'Entsperren',
  prompt: 'Dayward entsperren',
  turnOff: 'Dayward-Sperre ausschalten',
  useSignIn: 'Stattdessen anmelden',
  signInAgain: 'Melden Sie sich erneut an, um es zu öffnen.',
  noScreenLock:
    'Dieses Gerät hat keine Displaysperre. Melden Sie sich erneut an, um Dayward zu öffnen.',
  setting: 'Biometrische Sperre',
  settingDetail: 'Beim Start und nach 5 Minuten Pause',
  notEnrolled: 'Richten Sie zuerst Gesicht oder Fingerabdruck auf diesem Gerät ein',
};
