import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  errors: {
    secretLost: 'Dayward hat die Zugangsdaten dieses Kontos nicht mehr. Verbinden Sie es erneut.',
    wrongPassword: 'Der Server hat diesen Benutzernamen und dieses Passwort abgelehnt.',
    appPassword:
      'Dieses Postfach verlangt ein App-Passwort. Erstellen Sie eines in seinen Sicherheitseinstellungen und geben Sie es hier ein.',
    noPassword:
      'Dieses Postfach akzeptiert kein Passwort. Es lässt sich nur über die Anmeldung beim Anbieter verbinden.',
    tlsRequired:
      'Dieser Port bietet die gewählte Verschlüsselung nicht an. Dayward verbindet sich nur über TLS.',
    busy: 'Der Mailserver ist ausgelastet. Versuchen Sie es in einigen Minuten erneut.',
    signInEnded:
      'Der Anbieter akzeptiert diese Anmeldung nicht mehr. Melden Sie sich mit dieser Adresse erneut an.',
    signInDenied: 'Der Zugriff wurde nicht erlaubt, daher wurde nichts verbunden.',
    providerGone: 'Die Anmeldung über diesen Anbieter wird nicht mehr angeboten.',
    providerDown:
      'Die Anmeldung beim Anbieter funktioniert gerade nicht. Versuchen Sie es später erneut.',
    tooMany: 'Sie können bis zu {{most}} Postfächer verbinden. Trennen Sie zuerst eines.',
  },
  title: 'Verbundene Konten',
  syncNow: 'Jetzt synchronisieren',
  needsConnection: 'Konten lassen sich nur online ändern.',
  status: {
    connected: 'Verbunden',
    expired: 'Abgelaufen',
    error: 'Fehler',
  },
  lastSync: 'Letzter Abgleich: {{when}}',
  progress: 'Ihre E-Mails werden gelesen, die neuesten zuerst: {{percent}} %',
  reconnect: 'Neu verbinden',
  addMailbox: 'Postfach verbinden',
  addMailboxDetail: 'Jeder Anbieter mit IMAP und SMTP',
  addCalendar: 'Kalender verbinden',
  addCalendarDetail: 'CalDAV oder eine ICS-Adresse',
  empty: {
    title: 'Dayward füllt sich von selbst',
    message:
      'Mit Ihren E-Mails und Ihrem Kalender weiß es, wer wichtig ist, was wartet und was zugesagt wurde.',
  },
  disconnect: {
    action: 'Trennen',
    title: 'Dieses Konto trennen?',
    email:
      'Dayward löscht seine Zugangsdaten für {{label}} und die synchronisierten E-Mails. Das Postfach selbst, Ihre Kontakte und Ihre Zusagen bleiben.',
    calendar:
      'Dayward löscht seine Zugangsdaten für {{label}} und die synchronisierten Termine. Der Kalender selbst und Ihre Notizen bleiben.',
  },
  found: {
    title: 'In Ihren E-Mails gefunden',
    waiting_one: '{{count}} E-Mail wartet auf Sie',
    waiting_other: '{{count}} E-Mails warten auf Sie',
    promises_one: '{{count}} Zusage zum Prüfen',
    promises_other: '{{count}} Zusagen zum Prüfen',
    people_one: '{{count}} Person als Kontakt vorgeschlagen',
    people_other: '{{count}} Personen als Kontakte vorgeschlagen',
  },
  connect: {
    title: 'Postfach verbinden',
    address: 'E-Mail-Adresse',
    password: 'Passwort des Postfachs',
    appPassword: 'App-Passwort',
    appPasswordHint:
      '{{name}} akzeptiert hier nicht Ihr übliches Passwort. Erstellen Sie in den Sicherheitseinstellungen ein App-Passwort.',
    signInWith: 'Mit {{name}} anmelden',
    noSignIn:
      '{{name}} akzeptiert von anderen Apps kein Passwort, und dieser Dayward-Server ist für die Anmeldung dort nicht eingerichtet. Nutzen Sie ein anderes Postfach oder fragen Sie den Betreiber des Servers.',
    servers: 'Servereinstellungen',
    filledIn: 'Für {{name}} ausgefüllt',
    username: 'Benutzername',
    imap: 'Empfang (IMAP)',
    smtp: 'Versand (SMTP)',
    bothServers: 'Empfang und Versand',
    host: 'Server',
    port: 'Port',
    security: 'Verschlüsselung',
    verdict: '{{server}}: {{verdict}}',
    accepted: 'Die Anmeldung funktioniert.',
    submit: 'Verbinden',
    secretNote:
      'Der Dayward-Server speichert Ihre Zugangsdaten verschlüsselt, damit er Ihr Briefing über Nacht vorbereiten kann.',
    readingNote:
      'Er liest Posteingang und Gesendet, markiert nichts als gelesen und sendet nur, was Sie freigeben.',
  },
  invalid: {
    address: 'Geben Sie die vollständige Adresse des Postfachs ein.',
    password: 'Geben Sie das Passwort ein.',
    username: 'Geben Sie den Benutzernamen ein.',
    host: 'Geben Sie den Namen des Servers ein.',
    port: '1 bis 65535',
  },
  prompt: {
    both: 'E-Mail und Kalender verbinden',
    email: 'Postfach verbinden',
    calendar: 'Kalender verbinden',
    why: 'Dann kennen Ihre Briefings Ihren Tag.',
  },
};
