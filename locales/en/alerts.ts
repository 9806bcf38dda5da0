export const alerts = {
  drift: {
    title: '{{name}} has gone quiet',
    body_one: 'Your last contact was {{count}} day ago.',
    body_other: 'Your last contact was {{count}} days ago.',
  },
  overdue: 'A promise of yours is overdue',
  title: 'Alerts',
  button_one: 'Alerts, {{count}} unread',
  button_other: 'Alerts, {{count}} unread',
  unread: 'Unread · {{ago}}',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'No alerts',
    message:
      'Overdue promises, contacts gone quiet, important news and your briefs will show here.',
    action: 'Choose your alerts',
  },
  blocked: 'blocked by system',
  allow: {
    title: 'Allow notifications',
    detail: 'Until then, alerts show only in the app.',
  },
  switches: {
    action: {
      title: 'Action-priority alerts',
      detail: 'When a promise of yours is overdue',
    },
    drift: {
      title: 'Relationship drift',
      detail: 'When a contact has gone quiet',
    },
    signal: {
      title: 'Signal monitoring',
      detail: 'A keyword in a headline, five a day at most',
    },
  },
  brief: {
    morning: 'Time for your Morning Brief',
    evening: 'Time for your End-of-Day Brief',
    body: 'Tap to listen.',
  },
  openToSee: 'Open Dayward to see more.',
  counted: {
    action_one: '{{count}} promise is overdue',
    action_other: '{{count}} promises are overdue',
    drift_one: '{{count}} contact has gone quiet',
    drift_other: '{{count}} contacts have gone quiet',
    signal_one: '{{count}} new signal',
    signal_other: '{{count}} new signals',
    brief_one: '{{count}} brief is waiting',
    brief_other: '{{count}} briefs are waiting',
  },
  channels: {
    day: 'Alerts',
    night: 'Silent alerts at night',
  },
};
