import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  title: 'Kalender verbinden',
  reconnectTitle: 'Neu verbinden',
  kinds: {
    caldav: 'CalDAV-Konto',
    link: 'Kalenderlink',
  },
  about: {
    caldav:
      'Für iCloud, Fastmail, Nextcloud und andere CalDAV-Server. Dayward liest Ihre Kalender nur.',
    link: 'Kopieren Sie in Google Kalender die private iCal-Adresse aus den Kalendereinstellungen. In Outlook veröffentlichen Sie den Kalender und kopieren den ICS-Link.',
  },
  address: {
    caldav: 'Serveradresse',
    link: 'ICS- oder webcal-Link',
  },
  username: 'Benutzername',
  password: 'Passwort',
  passwordHint: 'iCloud, Fastmail und Yahoo verlangen ein App-Passwort.',
  kept: {
    caldav:
      'Das Passwort liegt verschlüsselt auf dem Server von Dayward, damit der Kalender auch nachts abgeglichen wird.',
    link: 'Der Link liegt verschlüsselt auf dem Server von Dayward, damit der Kalender auch nachts abgeglichen wird.',
  },
  connect: 'Verbinden',
  offline: 'Gehen Sie online, um einen Kalender zu verbinden.',
  connected_one: 'Kalender verbunden, mit {{count}} Termin.',
  connected_other: 'Kalender verbunden, mit {{count}} Terminen.',
  partlyRead_one:
    'Kalender verbunden. {{count}} Termin hat unlesbare Datumsangaben und wurde ausgelassen.',
  partlyRead_other:
    'Kalender verbunden. {{count}} Termine haben unlesbare Datumsangaben und wurden ausgelassen.',
  errors: {
    address: 'Geben Sie eine Webadresse ein, etwa calendar.example.com.',
    username: 'Geben Sie Ihren Benutzernamen ein. Oft ist es die E-Mail-Adresse.',
    password: 'Geben Sie das Passwort ein.',
    login:
      'Der Kalenderserver hat Benutzername oder Passwort abgelehnt. Vielleicht braucht er ein App-Passwort.',
    notCalDav:
      'Unter dieser Adresse antwortet kein CalDAV-Server. Wählen Sie für einen ICS-Link „Kalenderlink“.',
    noCalendars: 'Dieses Konto hat keinen Kalender.',
    unencrypted:
      'Der Kalenderserver verlangt eine unverschlüsselte Verbindung, die Dayward nicht nutzt.',
    server: 'Der Kalenderserver hat mit einem Fehler geantwortet. Versuchen Sie es später erneut.',
    linkNeedsLogin:
      'Dieser Link verlangt eine Anmeldung. Nutzen Sie den privaten Link des Kalenders oder ein CalDAV-Konto.',
    linkGone:
      'Dieser Link führt zu keinem Kalender. Kopieren Sie ihn erneut aus den Kalendereinstellungen.',
    notACalendar:
      'Das ist keine iCalendar-Datei (ICS). Der Link zur Webseite eines Kalenders genügt nicht.',
    cutShort: 'Die Kalenderdatei ist unvollständig und wurde nicht gelesen.',
    tooMany:
      'Dieser Kalender ist zu umfangreich. Verbinden Sie einen kleineren über dessen eigene Adresse.',
    tooManyAccounts: 'Sie können bis zu {{most}} Kalender verbinden. Trennen Sie zuerst einen.',
  },
};
