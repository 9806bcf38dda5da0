import type { tour as english } from '../en/tour';

export const tour: typeof english = {
  skip: 'Passer',
  next: 'Suivant',
  start: 'Commencer',
  progress: 'Carte {{page}} sur {{pages}}',
  atlas: {
    label: 'Atlas',
    title: 'Votre monde sur une carte',
    text: 'Choisissez les sources et les mots-clés qui comptent. Atlas montre où se passe l’actualité.',
  },
  brief: {
    label: 'Brief',
    title: 'Écoutez votre journée',
    text: 'Matin et soir, Dayward vous lit l’essentiel : votre journée, le monde, vos relations et ce qui est en attente.',
  },
  pillars: {
    label: 'Trois piliers',
    title: 'Une équipe de trois',
    text: 'Keeper suit les promesses. Arbiter entretient vos contacts. Cartographer veille sur l’actualité et évalue vos hypothèses. Vous pouvez discuter avec chacun.',
  },
  tools: {
    label: 'Outils',
    title: 'Arrivez préparé',
    text: 'Voyez les e-mails qui vous attendent, lisez une fiche avant une réunion, faites le débrief ensuite et retrouvez tout d’une seule recherche.',
  },
  widgets: {
    label: 'Widgets',
    title: 'En un coup d’œil',
    text: 'Placez vos briefs, vos e-mails en attente et vos brouillons sur l’écran d’accueil, d’un appui long.',
  },
  notifications: {
    label: 'Notifications',
    title: 'Seulement quand ça compte',
    text: 'Une promesse en retard, un contact qui s’éloigne, un titre que vous guettez. Chaque alerte se règle à part, et aucune ne sonne la nuit.',
  },
  privacy: {
    label: 'Confidentialité',
    title: 'Rien ne part sans vous',
    text: 'Chaque brouillon attend votre accord. Vous pouvez verrouiller l’application, corriger ce qu’elle croit savoir, tout exporter ou tout supprimer.',
  },
};
