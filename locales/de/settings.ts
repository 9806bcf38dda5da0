import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  groups: {
    you: 'Profil',
    briefs: 'Briefings',
    help: 'Hilfe',
    account: 'Konto',
  },
  name: 'Name',
  nameHint: 'So werden Sie im Briefing begrüßt, und so erscheinen Sie als Absender.',
  signature: 'Signatur',
  signatureHint: 'Sie steht unter jedem neuen Entwurf.',
  notSet: 'Nicht festgelegt',
  language: 'Sprache',
  accounts: 'Verbundene Konten',
  accountsDetail: 'E-Mail und Kalender',
  morningTime: 'Morgenbriefing',
  eveningTime: 'Abendbriefing',
  timeHint: 'Liegt die Zeit weniger als 30 Minuten entfernt, gilt sie ab dem nächsten Tag.',
  zone: {
    title: 'Zeitzone',
    pinned: '{{zone}} · festgelegt',
    following: '{{zone}} · folgt diesem Telefon',
    follow: 'Diesem Telefon folgen',
    followDetail: 'Auf Reisen kommen Briefings zur Ortszeit.',
    search: 'Stadt suchen',
    none: 'Keine Zone heißt so. Versuchen Sie die nächste Großstadt mit ihrem englischen Namen.',
    current: 'Ihre Zeitzone ist {{zone}}. Schalten Sie die Option aus, um eine andere zu wählen.',
  },
  yourData: 'Ihre Daten',
  yourDataDetail: 'Speicherorte und Export',
  replayTour: 'Rundgang wiederholen',
  unverified:
    'Ihre Adresse ist noch nicht bestätigt. Bestätigen Sie sie, um Ihr Konto zu sichern und Entwürfe ohne Postfach zu senden.',
  sendCode: 'Code senden',
  signOut: 'Abmelden',
  signOutQuestion: 'Abmelden?',
  signOutAnyway: 'Trotzdem abmelden',
  signOutMessage: 'Alles ist synchronisiert. Die Kopie auf diesem Gerät wird gelöscht.',
  unsynced_one:
    '{{count}} Änderung ist nicht synchronisiert und geht verloren. Gehen Sie zuerst online, um sie zu behalten.',
  unsynced_other:
    '{{count}} Änderungen sind nicht synchronisiert und gehen verloren. Gehen Sie zuerst online, um sie zu behalten.',
  overlong_one:
    '{{count}} Notiz ist zu lang zum Synchronisieren, ihr neuester Text geht verloren. Kürzen oder teilen Sie sie zuerst.',
  overlong_other:
    '{{count}} Notizen sind zu lang zum Synchronisieren, ihr neuester Text geht verloren. Kürzen oder teilen Sie sie zuerst.',
};
