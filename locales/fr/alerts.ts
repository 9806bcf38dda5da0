import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  drift: {
    title: 'Plus de nouvelles de {{name}}',
    body_one: 'Votre dernier échange remonte à {{count}} jour.',
    body_other: 'Votre dernier échange remonte à {{count}} jours.',
  },
  overdue: 'Un de vos engagements est en retard',
  title: 'Alertes',
  button_one: 'Alertes, {{count}} non lue',
  button_other: 'Alertes, {{count}} non lues',
  unread: 'Non lue · {{ago}}',
  markAllRead: 'Tout marquer comme lu',
  empty: {
    title: 'Aucune alerte',
    message:
      'Les engagements en retard, les contacts sans nouvelles, les actualités importantes et vos briefs s’afficheront ici.',
    action: 'Choisir vos alertes',
  },
  blocked: 'bloqué par le système',
  allow: {
    title: 'Autoriser les notifications',
    detail: 'D’ici là, les alertes ne s’affichent que dans l’app.',
  },
  switches: {
    action: {
      title: 'Actions prioritaires',
      detail: 'Quand un de vos engagements est en retard',
    },
    drift: {
      title: 'Relations qui s’éloignent',
      detail: 'Quand un contact ne donne plus de nouvelles',
    },
    signal: {
      title: 'Veille des signaux',
      detail: 'Un mot-clé dans un titre, cinq fois par jour au plus',
    },
  },
  brief: {
    morning: 'C’est l’heure de votre Brief du matin',
    evening: 'C’est l’heure de votre Brief du soir',
    body: 'Touchez pour l’écouter.',
  },
  openToSee: 'Ouvrez Dayward pour en savoir plus.',
  counted: {
    action_one: '{{count}} engagement est en retard',
    action_other: '{{count}} engagements sont en retard',
    drift_one: '{{count}} contact sans nouvelles',
    drift_other: '{{count}} contacts sans nouvelles',
    signal_one: '{{count}} nouveau signal',
    signal_other: '{{count}} nouveaux signaux',
    brief_one: '{{count}} brief vous attend',
    brief_other: '{{count}} briefs vous attendent',
  },
  channels: {
    day: 'Alertes',
    night: 'Alertes silencieuses la nuit',
  },
};
