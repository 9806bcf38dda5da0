import type { signIn as english } from '../en/sign-in';

export const signIn: typeof english = {
  errors: {
    email: 'Geben Sie eine Adresse wie name@beispiel.de ein.',
    wrongPassword: 'E-Mail-Adresse oder Passwort ist falsch.',
    emailTaken:
      'Für diese Adresse gibt es schon ein Konto. Melden Sie sich an oder fordern Sie einen Link an.',
    shortPassword: 'Verwenden Sie mindestens 8 Zeichen.',
    throttled: 'Zu viele Versuche. Warten Sie ein paar Minuten.',
    disabled: 'Dieses Konto wurde deaktiviert.',
    noPassword: 'Geben Sie Ihr Passwort ein.',
  },
  email: 'E-Mail',
  password: 'Passwort',
  submit: 'Anmelden',
  tagline: 'Ihr persönlicher Stabschef',
};
