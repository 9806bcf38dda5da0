import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  drift: {
    title: 'Plus de nouvelles de {{name}}',
    body_one: 'Votre dernier échange remonte à {{count}} jour.',
    body_other: 'Votre dernier échange remonte à {{count}} jours.',
  },
  overdue: 'Un de vos engagements est en retard',
};
