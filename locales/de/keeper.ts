import type { keeper as english } from '../en/keeper';

export const keeper: typeof english = {
  tabs: {
    owe: 'Von mir',
    owed: 'An mich',
    drafts: 'Entwürfe',
  },
  summary: {
    overdue: '{{number}} überfällig',
    thisWeek: '{{number}} diese Woche',
    clear: 'Diese Woche ist nichts fällig',
  },
  add: 'Zusage hinzufügen',
  ask: 'Keeper fragen',
  groups: {
    overdue: 'Überfällig',
    thisWeek: 'Diese Woche',
    later: 'Später',
    snoozed: 'Zurückgestellt',
    closed: 'Abgeschlossen',
    suggestions: 'Weitere Funde in Ihren E-Mails',
    undecided: 'Wartet auf Sie',
    decided: 'Gesendet und abgelehnt',
  },
  status: {
    open: 'Offen',
    chased: 'Nachgehakt',
    updated: 'Stand gemeldet',
    done: 'Erledigt',
    cancelled: 'Abgesagt',
  },
  daysLate_one: '{{count}} Tag überfällig',
  daysLate_other: '{{count}} Tage überfällig',
  noDueDate: 'Ohne Frist',
  snoozedUntil: 'Zurückgestellt bis {{date}}',
  actions: {
    done: 'Als erledigt markieren',
    chase: 'Nachhaken',
    chaseDetail: {
      owe: 'Entwirft einen Zwischenstand zur Freigabe',
      owed: 'Entwirft eine Erinnerung zur Freigabe',
    },
    snooze: 'Zurückstellen',
    snoozeDetail: 'Legt sie eine Weile beiseite',
    wake: 'Wieder vorlegen',
    cancel: 'Absagen',
    cancelDetail: 'Schließt sie und behält den Eintrag',
    reopen: 'Wieder öffnen',
  },
  snooze: {
    tomorrow: 'Bis morgen',
    threeDays: 'Für drei Tage',
    week: 'Für eine Woche',
  },
  toast: {
    done: 'Als erledigt markiert',
    reopened: 'Zusage wieder geöffnet',
    cancelled: 'Zusage abgesagt',
    deleted: 'Zusage gelöscht',
    tracked: 'Keeper behält es im Blick',
    dismissed: 'Vorschlag verworfen',
    added: 'Zu „{{tab}}“ hinzugefügt',
  },
  empty: {
    owe: {
      title: 'Sie sind nichts schuldig',
      message: 'Hier stehen Ihre Zusagen, auch die aus Ihren gesendeten E-Mails.',
    },
    owed: {
      title: 'Sie warten auf nichts',
      message:
        'Tragen Sie ein, was andere zugesagt haben. Bei Verzug entwirft Keeper eine Erinnerung.',
    },
    drafts: {
      title: 'Keine Entwürfe',
      message: 'Antworten, Erinnerungen und Nachfass-Mails warten hier auf Ihre Freigabe.',
      action: 'Correspondent öffnen',
    },
  },
  suggestion: {
    found: {
      owe: 'In Ihrer E-Mail gefunden',
      owed: 'Im Posteingang gefunden',
    },
    person: {
      owe: 'An {{name}}',
      owed: 'Von {{name}}',
    },
    quote: '„{{quote}}“',
    openMail: 'E-Mail öffnen',
    track: 'Merken',
    dismiss: 'Verwerfen',
  },
  commitment: {
    title: 'Zusage',
    owe: 'Von Ihnen zugesagt',
    owed: 'Ihnen zugesagt',
    source: {
      mail: 'Aus einer E-Mail',
      debrief: 'Aus einer Nachbereitung',
      chat: 'Aus einem Chat',
    },
  },
  form: {
    newTitle: 'Neue Zusage',
    editTitle: 'Zusage bearbeiten',
    text: 'Was zugesagt wurde',
    textPlaceholder: 'Vorstandsunterlagen senden',
    textMissing: 'Geben Sie an, was zugesagt wurde.',
    person: {
      owe: 'An wen',
      owed: 'Von wem',
    },
    due: 'Frist',
  },
  date: {
    placeholder: 'Freitag oder 15.1.',
    examples: 'Tippen Sie einen Tag wie „Freitag“ oder „15.1.“ ein oder wählen Sie einen aus.',
    unreadable:
      'Das ist kein Datum. Tippen Sie einen Tag wie „Freitag“ oder „15.1.“ ein oder wählen Sie einen aus.',
    pick: 'Datum auswählen',
    previousMonth: 'Voriger Monat',
    nextMonth: 'Nächster Monat',
  },
};
