import type { keeper as english } from '../en/keeper';

export const keeper: typeof english = {
  tabs: {
    owe: 'Je dois',
    owed: 'On me doit',
    drafts: 'Brouillons',
  },
  summary: {
    overdue: '{{number}} en retard',
    thisWeek: '{{number}} cette semaine',
    clear: 'Aucune échéance cette semaine',
  },
  add: 'Ajouter un engagement',
  ask: 'Demander à Keeper',
  groups: {
    overdue: 'En retard',
    thisWeek: 'Cette semaine',
    later: 'Plus tard',
    snoozed: 'En pause',
    closed: 'Terminés',
    suggestions: 'Autres promesses trouvées',
    undecided: 'À valider',
    decided: 'Envoyés et rejetés',
  },
  status: {
    open: 'En cours',
    chased: 'Relancé',
    updated: 'Point envoyé',
    done: 'Fait',
    cancelled: 'Annulé',
  },
  daysLate_one: '{{count}} jour de retard',
  daysLate_other: '{{count}} jours de retard',
  noDueDate: 'Sans échéance',
  snoozedUntil: 'En pause jusqu’au {{date}}',
  actions: {
    done: 'Marquer comme fait',
    chase: 'Relancer',
    chaseDetail: {
      owe: 'Prépare un point d’étape à approuver',
      owed: 'Prépare une relance à approuver',
    },
    snooze: 'Mettre en pause',
    snoozeDetail: 'Le met de côté un moment',
    wake: 'Reprendre',
    cancel: 'Annuler l’engagement',
    cancelDetail: 'Le clôt et en garde la trace',
    reopen: 'Rouvrir',
  },
  snooze: {
    tomorrow: 'Jusqu’à demain',
    threeDays: 'Pendant trois jours',
    week: 'Pendant une semaine',
  },
  toast: {
    done: 'Marqué comme fait',
    reopened: 'Engagement rouvert',
    cancelled: 'Engagement annulé',
    deleted: 'Engagement supprimé',
    tracked: 'Keeper en assure le suivi',
    dismissed: 'Suggestion ignorée',
    added: 'Ajouté à « {{tab}} »',
  },
  empty: {
    owe: {
      title: 'Vous ne devez rien',
      message: 'Vos promesses s’affichent ici, avec celles trouvées dans vos e-mails envoyés.',
    },
    owed: {
      title: 'On ne vous doit rien',
      message: 'Ajoutez ce qu’on vous a promis : Keeper prépare une relance en cas de retard.',
    },
    drafts: {
      title: 'Aucun brouillon',
      message: 'Réponses, relances et suivis attendent ici votre approbation.',
      action: 'Ouvrir Correspondent',
    },
  },
  suggestion: {
    found: {
      owe: 'Trouvé dans vos envois',
      owed: 'Trouvé dans vos e-mails reçus',
    },
    person: {
      owe: 'À {{name}}',
      owed: 'De {{name}}',
    },
    quote: '« {{quote}} »',
    openMail: 'Ouvrir l’e-mail',
    track: 'Suivre',
    dismiss: 'Ignorer',
  },
  commitment: {
    title: 'Engagement',
    owe: 'Vous avez promis',
    owed: 'On vous a promis',
    source: {
      mail: 'Issu d’un e-mail',
      debrief: 'Issu d’un débrief',
      chat: 'Issu d’une discussion',
    },
  },
  form: {
    newTitle: 'Nouvel engagement',
    editTitle: 'Modifier l’engagement',
    text: 'Ce qui a été promis',
    textPlaceholder: 'Envoyer le dossier du conseil',
    textMissing: 'Indiquez ce qui a été promis.',
    person: {
      owe: 'À qui',
      owed: 'De qui',
    },
    due: 'Échéance',
  },
  date: {
    placeholder: 'Vendredi ou 15 janv.',
    examples: 'Saisissez un jour, comme « vendredi » ou « 15 janv. », ou choisissez-en un.',
    unreadable:
      'Ce n’est pas une date. Saisissez un jour, comme « vendredi » ou « 15 janv. », ou choisissez-en un.',
    pick: 'Choisir une date',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
  },
};
