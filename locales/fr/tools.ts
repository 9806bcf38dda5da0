import type { tools as english } from '../en/tools';

export const tools: typeof english = {
  next: 'À suivre : {{title}} à {{time}}',
  accountsInTrouble_one: '{{count}} compte à vérifier',
  accountsInTrouble_other: '{{count}} comptes à vérifier',
  correspondent: {
    title: 'Correspondent',
    detail_zero: 'Vos e-mails, triés',
    detail_one: '{{count}} vous attend',
    detail_other: '{{count, number}} vous attendent',
  },
  cueCards: {
    title: 'Fiches',
    detail_zero: 'Préparer une réunion',
    detail_one: '{{count}} réunion aujourd’hui',
    detail_other: '{{count}} réunions aujourd’hui',
  },
  debrief: {
    title: 'Débrief',
    detail_zero: 'Après une réunion',
    detail_one: '{{count}} à faire',
    detail_other: '{{count}} à faire',
  },
  search: {
    title: 'Recherche',
    detail: 'Tout retrouver',
  },
  memos: {
    title: 'Mémos',
    detail_zero: 'Notes rapides',
    detail_one: '{{count}} note',
    detail_other: '{{count, number}} notes',
  },
  scribe: {
    title: 'Scribe',
    detail_zero: 'Textes longs',
    detail_one: '{{count}} document',
    detail_other: '{{count, number}} documents',
  },
  identity: {
    title: 'Revue d’identité',
    detail_zero: 'Ce que sait Dayward',
    detail_one: '{{count}} fait',
    detail_other: '{{count, number}} faits',
  },
  concierge: {
    title: 'Concierge',
    detail: 'Mode d’emploi',
  },
  noMeetings: 'Aucune réunion à venir',
  nextTomorrow: 'Demain : {{title}} à {{time}}',
  nextLater: '{{day}} : {{title}} à {{time}}',
};
