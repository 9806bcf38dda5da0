export const alerts = {
  drift: {
    title: '{{name}} has gone quiet',
    body_one: 'Your last contact was {{count}} day ago.',
    body_other: 'Your last contact was {{count}} days ago.',
  },
  overdue: 'A promise of yours is overdue',
};
