import type { facts as english } from '../en/facts';

export const facts: typeof english = {
  title: 'Profilwissen',
  you: 'Sie',
  removedContact: 'Gelöschter Kontakt',
  search: 'Personen und Fakten suchen',
  confidence: 'Zu {{percent}} % sicher',
  corrected: 'Von Ihnen korrigiert',
  markedWrong: 'Als falsch markiert, wird nicht mehr verwendet',
  markWrong: 'Als falsch markieren',
  edit: 'Fakt korrigieren',
  statement: 'Was stimmt',
  editHint: 'Ihre Fassung geht allem vor, was der Assistent später ableitet.',
  noStatement: 'Schreiben Sie den Fakt, oder löschen Sie ihn.',
  remove: {
    title: 'Diesen Fakt löschen?',
    message: 'Der Assistent vergisst ihn und lernt ihn nicht erneut.',
    confirm: 'Fakt löschen',
  },
  empty: {
    title: 'Noch keine Fakten',
    message:
      'Was der Assistent aus Nachbereitungen, Chats und E-Mails über Sie und Ihre Kontakte lernt, können Sie hier korrigieren.',
  },
  noMatch: {
    title: 'Kein Treffer',
    message: 'Versuchen Sie einen anderen Namen oder Begriff.',
  },
};
