import type { facts as english } from '../en/facts';

export const facts: typeof english = {
  title: 'Revue d’identité',
  you: 'Vous',
  removedContact: 'Contact supprimé',
  search: 'Chercher une personne, un fait',
  confidence: 'Sûr à {{percent}} %',
  corrected: 'Corrigé par vous',
  markedWrong: 'Marqué comme faux, n’est plus utilisé',
  markWrong: 'Marquer faux',
  edit: 'Corriger ce fait',
  statement: 'Ce qui est vrai',
  editHint: 'Votre version l’emporte sur ce que l’assistant déduira plus tard.',
  noStatement: 'Écrivez le fait, ou supprimez-le.',
  remove: {
    title: 'Supprimer ce fait ?',
    message: 'L’assistant l’oublie et ne le réapprendra pas.',
    confirm: 'Supprimer le fait',
  },
  empty: {
    title: 'Aucun fait pour l’instant',
    message:
      'Ce que l’assistant apprend de vous et de vos contacts par les débriefs, discussions et e-mails s’affiche ici, pour que vous le corrigiez.',
  },
  noMatch: {
    title: 'Aucun résultat',
    message: 'Essayez un autre nom ou un autre mot.',
  },
};
