import type { widgets as english } from '../en/widgets';

export const widgets: typeof english = {
  signedOut: 'Ouvrez l’application pour vous connecter',
  MorningBrief: {
    title: 'Brief du matin',
    description: 'L’essentiel de votre journée',
  },
  EveningBrief: {
    title: 'Brief du soir',
    description: 'Le bilan de votre journée',
  },
  Correspondent: {
    title: 'Correspondent',
    description: 'Les e-mails qui vous attendent',
  },
  PendingDrafts: {
    title: 'Brouillons en attente',
    description: 'Les brouillons à approuver',
  },
  brief: {
    ready: 'Prêt · {{minutes}} min',
    failed: 'Brief indisponible, réessayez',
    next: 'Arrive à {{time}}',
  },
  waiting_zero: 'Rien en attente',
  waiting_one: '{{count}} vous attend',
  waiting_other: '{{count, number}} vous attendent',
  noMailbox: 'Connectez un compte e-mail',
  drafts_zero: 'Rien à approuver',
  drafts_one: '{{count}} à approuver',
  drafts_other: '{{count, number}} à approuver',
};
