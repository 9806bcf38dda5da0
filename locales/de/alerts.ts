import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  drift: {
    title: 'Um {{name}} ist es still geworden',
    body_one: 'Ihr letzter Kontakt war vor {{count}} Tag.',
    body_other: 'Ihr letzter Kontakt war vor {{count}} Tagen.',
  },
  overdue: 'Eine Ihrer Zusagen ist überfällig',
};
