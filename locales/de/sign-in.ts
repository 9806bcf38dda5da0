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
    codeFormat: 'Der Code hat acht Ziffern.',
    codeWrong: 'Dieser Link oder Code stimmt nicht. Verwenden Sie die neueste E-Mail.',
    codeExpired:
      'Dieser Link oder Code ist abgelaufen oder verbraucht. Fordern Sie eine neue E-Mail an.',
    tooManyMails:
      'Es wurden zu viele E-Mails angefordert. Verwenden Sie die letzte oder versuchen Sie es in einer Stunde erneut.',
    mailFailed: 'Die E-Mail konnte nicht gesendet werden. Versuchen Sie es gleich erneut.',
    otherAccount:
      'Dieser Link gehört zu einem anderen Konto. Melden Sie sich zuerst in den Einstellungen ab.',
    brokenLink: 'Dieser Link ist unvollständig. Geben Sie stattdessen den Code aus der E-Mail ein.',
  },
  email: 'E-Mail',
  password: 'Passwort',
  newPassword: 'Neues Passwort',
  backToSignIn: 'Zurück zur Anmeldung',
  stillOpening: 'Dayward antwortet gerade nicht. Wir versuchen es weiter.',
  modes: {
    password: {
      title: 'Dayward',
      subtitle: 'Ihr persönlicher Stabschef',
      submit: 'Anmelden',
    },
    register: {
      offer: 'Konto erstellen',
      title: 'Ihr neues Konto',
      subtitle: 'In einer Minute hören Sie Ihr erstes Briefing.',
      submit: 'Registrieren',
    },
    link: {
      offer: 'Mit einem Link anmelden',
      title: 'Ohne Passwort',
      subtitle: 'Wir senden Ihnen einen Link und einen Code per E-Mail.',
      submit: 'Link senden',
    },
    reset: {
      offer: 'Passwort vergessen?',
      title: 'Neues Passwort',
      subtitle: 'Wir senden Ihnen einen Link und einen Code, um ein neues zu wählen.',
      submit: 'Link senden',
    },
  },
  code: {
    title: 'Sehen Sie in Ihr Postfach',
    sentTo:
      'Öffnen Sie den Link, den wir an {{email}} gesendet haben, oder geben Sie hier den Code ein.',
    label: 'Code',
    submit: {
      signIn: 'Anmelden',
      reset: 'Speichern und anmelden',
      verify: 'Adresse bestätigen',
    },
    resend: 'Neue E-Mail senden',
    resent: 'Eine neue E-Mail ist unterwegs. Nur ihr Code gilt noch.',
  },
  link: {
    open: 'Dayward öffnen',
    otherDevice: 'Ist Dayward auf einem anderen Gerät? Geben Sie dort den Code aus der E-Mail ein.',
  },
  mail: {
    signIn: {
      subject: 'Bei Dayward anmelden',
      intro: 'Öffnen Sie diesen Link auf Ihrem Telefon, um sich anzumelden.',
    },
    reset: {
      subject: 'Wählen Sie ein neues Passwort',
      intro: 'Öffnen Sie diesen Link auf Ihrem Telefon, um ein neues Dayward-Passwort zu wählen.',
    },
    verify: {
      subject: 'Bestätigen Sie Ihre Adresse',
      intro:
        'Willkommen bei Dayward. Öffnen Sie diesen Link auf Ihrem Telefon, um Ihre Adresse zu bestätigen.',
    },
    orCode: 'Oder geben Sie diesen Code in der App ein:',
    validity:
      'Er gilt einmal und für {{minutes}} Minuten. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.',
  },
};
