import type { debrief as english } from '../en/debrief';

export const debrief: typeof english = {
  title: 'Débrief',
  new: 'Nouveau débrief',
  groups: {
    kept: 'À terminer',
    toRecord: 'À débriefer',
    saved: 'Enregistrés',
  },
  empty: {
    title: 'Rien à débriefer',
    message:
      'Après une réunion, racontez ce qui s’est passé. Dayward en tire les notes, les engagements et les suivis.',
  },
  account: 'Votre récit',
  placeholder: 'Qu’a-t-on décidé ? Qui a promis quoi, et pour quand ?',
  keptAsYouGo: 'Conservé au fur et à mesure, pour finir plus tard.',
  offline: 'Votre récit est conservé. Terminez-le à votre retour en ligne.',
  read: 'Trouver notes et engagements',
  review: 'Que garder ?',
  backToAccount: 'Votre récit est conservé, mais pas vos retouches des éléments trouvés.',
  kinds: {
    commitments: 'Engagements',
    followUps: 'Suivis',
    notes: 'Notes',
    facts: 'À retenir',
  },
  edit: {
    commitments: 'Modifier l’engagement',
    followUps: 'Modifier le suivi',
    notes: 'Modifier la note',
    facts: 'Modifier le fait',
  },
  wording: 'Formulation',
  person: 'Personne',
  due: 'Échéance',
  noDueDate: 'Sans échéance',
  owe: 'Je dois',
  owed: 'On me doit',
  quote: '« {{quote}} »',
  draftTo: 'Brouillon pour {{name}}',
  draftsWait: 'Rien n’est envoyé sans votre accord.',
  nothing: {
    title: 'Rien de trouvé',
    message: 'Revenez en arrière pour en dire plus, ou enregistrez le récit tel quel.',
  },
  saved: 'Ce débrief est enregistré.',
  deleted: 'Débrief supprimé.',
  remove: {
    title: 'Supprimer ce débrief ?',
    message:
      'Votre récit sera supprimé. Les notes, engagements, brouillons et faits qui en sont tirés restent.',
  },
  errors: {
    empty: 'Dictez ou écrivez d’abord ce qui s’est passé.',
    tooLong:
      'Seuls les {{most}} premiers caractères sont conservés. Raccourcissez le récit pour continuer.',
    noRecipient: 'Choisissez le destinataire de ce suivi.',
  },
};
