import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Recherche',
  field: 'Chercher dans votre mémoire',
  offline: 'La recherche se limite à cet appareil.',
  failed: 'Seul cet appareil a pu être consulté.',
  cut: 'Cette recherche est longue : seul son début est pris en compte.',
  scope: 'Où chercher',
  everything: 'Tout',
  more: 'Voir plus',
  start: {
    title: 'Retrouvez tout',
    message:
      'Une seule recherche parcourt vos notes, e-mails, contacts, engagements, réunions, briefs et conversations.',
    noWords: 'Saisissez un mot, un nom ou un nombre. La ponctuation est ignorée.',
  },
  none: {
    title: 'Aucun résultat',
    message:
      'Tous les mots doivent figurer dans le résultat. Essayez moins de mots, ou seulement leur début.',
  },
  types: {
    contact: 'Contacts',
    memo: 'Mémos',
    scribe: 'Documents',
    commitment: 'Engagements',
    mail: 'E-mails',
    meeting: 'Réunions',
    conversation: 'Conversations',
    attachment: 'Pièces jointes',
    brief: 'Briefs',
    fact: 'Faits',
    scenario: 'Scénarios',
  },
};
