export const widgets = {
  signedOut: 'Open the app to sign in',
  MorningBrief: {
    title: 'Morning Brief',
    description: 'What matters most today',
  },
  EveningBrief: {
    title: 'End-of-Day Brief',
    description: 'How your day went',
  },
  Correspondent: {
    title: 'Correspondent',
    description: 'Mail that waits on you',
  },
  PendingDrafts: {
    title: 'Pending Drafts',
    description: 'Drafts that wait for your approval',
  },
  brief: {
    ready: 'Ready · {{minutes}} min',
    failed: 'Brief unavailable, retry',
    next: 'Arrives at {{time}}',
  },
  waiting_zero: 'Nothing waiting',
  waiting_one: '{{count}} waiting on you',
  waiting_other: '{{count, number}} waiting on you',
  noMailbox: 'Connect an email account',
  drafts_zero: 'Nothing to approve',
  drafts_one: '{{count}} to approve',
  drafts_other: '{{count, number}} to approve',
};
