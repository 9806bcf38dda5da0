import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unexpected: 'Etwas ist schiefgelaufen. Versuchen Sie es erneut.',
  network: 'Dayward ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  invalidInput: 'Einige Angaben sind ungültig. Bitte prüfen Sie sie.',
  signedOut: 'Ihre Sitzung ist abgelaufen. Melden Sie sich erneut an.',
  accountDeleted: 'Dieses Konto wurde gelöscht.',
  notFound: 'Dieser Eintrag existiert nicht mehr.',
  storageFull:
    'Der Speicher ist voll. Lassen Sie Dayward geöffnet, bis Ihre Änderungen synchronisiert sind.',
  dial: {
    badAddress: 'Das ist keine Webadresse. Sie sollte mit https:// beginnen.',
    privateAddress: 'Diese Adresse liegt in einem privaten Netz, das Dayward nicht kontaktiert.',
    unknownHost: 'Es gibt keinen Server mit diesem Namen. Prüfen Sie die Schreibweise.',
    unreachable: 'Dieser Server antwortet nicht.',
    timeout: 'Dieser Server hat zu lange nicht geantwortet.',
    certificate: 'Das Zertifikat dieses Servers ist nicht vertrauenswürdig.',
    tooLarge: 'Der Inhalt dieser Adresse ist größer als {{megabytes}} MB.',
    tooManyRedirects: 'Diese Adresse leitet zu oft weiter.',
  },
  model: {
    invalid: 'Die Antwort war nicht lesbar, bitte erneut versuchen',
    timeout: 'Der Assistent hat zu lange gebraucht. Versuchen Sie es erneut.',
    busy: 'Der Assistent ist ausgelastet. Versuchen Sie es in einer Minute erneut.',
    unavailable: 'Der Assistent ist gerade nicht verfügbar. Versuchen Sie es später erneut.',
    allowance: 'Ihr KI-Kontingent für heute ist aufgebraucht. Es erneuert sich um Mitternacht.',
  },
  fileTooLarge: '„{{name}}“ ist größer als {{megabytes}} MB.',
};
