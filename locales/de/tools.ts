import type { tools as english } from '../en/tools';

export const tools: typeof english = {
  next: 'Als Nächstes: {{title}} um {{time}}',
  accountsInTrouble_one: '{{count}} Konto braucht Aufmerksamkeit',
  accountsInTrouble_other: '{{count}} Konten brauchen Aufmerksamkeit',
  correspondent: {
    title: 'Correspondent',
    detail_zero: 'Ihre Post, sortiert',
    detail_one: '{{count}} wartet auf Sie',
    detail_other: '{{count, number}} warten auf Sie',
  },
  cueCards: {
    title: 'Gesprächs­karten',
    detail_zero: 'Termin vorbereiten',
    detail_one: '{{count}} Termin heute',
    detail_other: '{{count}} Termine heute',
  },
  debrief: {
    title: 'Nachbereitung',
    detail_zero: 'Nach dem Termin',
    detail_one: '{{count}} offen',
    detail_other: '{{count}} offen',
  },
  search: {
    title: 'Suche',
    detail: 'Alles finden',
  },
  memos: {
    title: 'Memos',
    detail_zero: 'Kurze Notizen',
    detail_one: '{{count}} Notiz',
    detail_other: '{{count, number}} Notizen',
  },
  scribe: {
    title: 'Scribe',
    detail_zero: 'Längere Texte',
    detail_one: '{{count}} Dokument',
    detail_other: '{{count, number}} Dokumente',
  },
  identity: {
    title: 'Profilwissen',
    detail_zero: 'Was Dayward weiß',
    detail_one: '{{count}} Fakt',
    detail_other: '{{count, number}} Fakten',
  },
  concierge: {
    title: 'Concierge',
    detail: 'So funktioniert es',
  },
  noMeetings: 'Keine anstehenden Termine',
  nextTomorrow: 'Morgen: {{title}} um {{time}}',
  nextLater: '{{day}}: {{title}} um {{time}}',
};
