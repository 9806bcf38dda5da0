import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  drift: {
    title: 'Um {{name}} ist es still geworden',
    body_one: 'Ihr letzter Kontakt war vor {{count}} Tag.',
    body_other: 'Ihr letzter Kontakt war vor {{count}} Tagen.',
  },
  overdue: 'Eine Ihrer Zusagen ist überfällig',
  title: 'Hinweise',
  button_one: 'Hinweise, {{count}} ungelesen',
  button_other: 'Hinweise, {{count}} ungelesen',
  unread: 'Ungelesen · {{ago}}',
  markAllRead: 'Alle als gelesen markieren',
  empty: {
    title: 'Keine Hinweise',
    message:
      'Überfällige Zusagen, still gewordene Kontakte, wichtige Meldungen und Ihre Briefings erscheinen hier.',
    action: 'Hinweise auswählen',
  },
  blocked: 'vom System blockiert',
  allow: {
    title: 'Mitteilungen erlauben',
    detail: 'Bis dahin erscheinen Hinweise nur in der App.',
  },
  switches: {
    action: {
      title: 'Dringende Aufgaben',
      detail: 'Wenn eine Ihrer Zusagen überfällig ist',
    },
    drift: {
      title: 'Nachlassende Kontakte',
      detail: 'Wenn es um einen Kontakt still wird',
    },
    signal: {
      title: 'Signalbeobachtung',
      detail: 'Ein Stichwort in einer Schlagzeile, höchstens fünfmal am Tag',
    },
  },
  brief: {
    morning: 'Zeit für Ihr Morgenbriefing',
    evening: 'Zeit für Ihr Abendbriefing',
    body: 'Zum Anhören tippen.',
  },
  openToSee: 'Öffnen Sie Dayward, um mehr zu sehen.',
  counted: {
    action_one: '{{count}} Zusage ist überfällig',
    action_other: '{{count}} Zusagen sind überfällig',
    drift_one: '{{count}} Kontakt ist still geworden',
    drift_other: '{{count}} Kontakte sind still geworden',
    signal_one: '{{count}} neues Signal',
    signal_other: '{{count}} neue Signale',
    brief_one: '{{count}} Briefing wartet auf Sie',
    brief_other: '{{count}} Briefings warten auf Sie',
  },
  channels: {
    day: 'Hinweise',
    night: 'Lautlose Hinweise in der Nacht',
  },
};
