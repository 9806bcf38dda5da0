import type { widgets as english } from '../en/widgets';

export const widgets: typeof english = {
  signedOut: 'Zum Anmelden die App öffnen',
  MorningBrief: {
    title: 'Morgenbriefing',
    description: 'Das Wichtigste des Tages',
  },
  EveningBrief: {
    title: 'Abendbriefing',
    description: 'Wie Ihr Tag gelaufen ist',
  },
  Correspondent: {
    title: 'Correspondent',
    description: 'E-Mails, die auf Sie warten',
  },
  PendingDrafts: {
    title: 'Offene Entwürfe',
    description: 'Entwürfe, die auf Ihre Freigabe warten',
  },
  brief: {
    ready: 'Bereit · {{minutes}} Min.',
    failed: 'Briefing nicht verfügbar',
    next: 'Kommt um {{time}}',
  },
  waiting_zero: 'Nichts wartet',
  waiting_one: '{{count}} wartet auf Sie',
  waiting_other: '{{count, number}} warten auf Sie',
  noMailbox: 'E-Mail-Konto verbinden',
  drafts_zero: 'Nichts freizugeben',
  drafts_one: '{{count}} zur Freigabe',
  drafts_other: '{{count, number}} zur Freigabe',
};
