import type { mail as english } from '../en/mail';

export const mail: typeof english = {
  title: 'Correspondent',
  message: 'Nachricht',
  check: 'Neue E-Mails abrufen',
  tabs: {
    arrived: 'Eingang',
    waiting: 'Wartet auf Sie',
    handled: 'Erledigt',
  },
  unlinked: {
    title: 'Verbinden Sie ein Postfach.',
    message: 'Correspondent zeigt dann, was auf Sie wartet, und legt den Rest beiseite.',
  },
  empty: {
    arrived: {
      title: 'Nichts Neues',
      message: 'Hier erscheinen persönliche E-Mails, die nichts von Ihnen verlangen.',
    },
    waiting: {
      title: 'Niemand wartet',
      message: 'Fragen und Bitten bleiben hier, bis Sie geantwortet haben.',
    },
    handled: {
      title: 'Noch nichts erledigt',
      message: 'Beantwortete E-Mails, Newsletter und automatische Antworten landen hier.',
    },
  },
  notSyncing: 'Dieses Postfach wird nicht abgerufen',
  draftReply: 'Antwort entwerfen',
  markHandled: 'Abhaken',
  markWaiting: 'Wartet auf mich',
  moveBack: 'Zurück zu „Wartet auf Sie“',
  moved: {
    waiting: 'Nach „Wartet auf Sie“ verschoben',
    handled: 'Nach „Erledigt“ verschoben',
  },
  reason: {
    newsletter: 'Newsletter oder Mailingliste',
    notification: 'Automatische Benachrichtigung',
    autoReply: 'Automatische Antwort',
    bounce: 'Eine Ihrer E-Mails kam nicht an',
    replied: 'Sie haben geantwortet',
    newerMail: 'Es folgte eine neuere E-Mail',
    filed: 'Im Postfach archiviert oder gelöscht',
    old: 'Älter als 30 Tage',
    byUser: 'Von Ihnen als erledigt markiert',
  },
  askKeeper: 'Keeper fragen',
  thread: 'Ebenfalls in diesem Verlauf',
  you: 'Sie',
  unknownSender: 'Unbekannter Absender',
  noSubject: 'Kein Betreff',
  headers: {
    from: 'Von: {{addresses}}',
    to: 'An: {{addresses}}',
    cc: 'Cc: {{addresses}}',
    replyTo: 'Antworten gehen an: {{addresses}}',
  },
  textKept: {
    start: 'Diese E-Mail ist lang. Der Rest steht in Ihrem Postfach.',
    none: 'Dayward kennt nur die Kopfzeilen dieser E-Mail. Der Text steht in Ihrem Postfach.',
  },
  noNewText:
    'Diese E-Mail hat keinen eigenen Text. Was sie zitiert oder weiterleitet, steht in Ihrem Postfach.',
};
