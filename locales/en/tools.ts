export const tools = {
  next: 'Next: {{title}} at {{time}}',
  accountsInTrouble_one: '{{count}} account needs attention',
  accountsInTrouble_other: '{{count}} accounts need attention',
  correspondent: {
    title: 'Correspondent',
    detail_zero: 'Your mail, sorted',
    detail_one: '{{count}} waiting on you',
    detail_other: '{{count, number}} waiting on you',
  },
  cueCards: {
    title: 'Cue Cards',
    detail_zero: 'Prepare a meeting',
    detail_one: '{{count}} meeting today',
    detail_other: '{{count}} meetings today',
  },
  debrief: {
    title: 'Debrief',
    detail_zero: 'After a meeting',
    detail_one: '{{count}} to record',
    detail_other: '{{count}} to record',
  },
  search: {
    title: 'Memory Search',
    detail: 'Find anything',
  },
  memos: {
    title: 'Memos',
    detail_zero: 'Quick notes',
    detail_one: '{{count}} note',
    detail_other: '{{count, number}} notes',
  },
  scribe: {
    title: 'Scribe',
    detail_zero: 'Longer drafts',
    detail_one: '{{count}} document',
    detail_other: '{{count, number}} documents',
  },
  identity: {
    title: 'Identity Review',
    detail_zero: 'What Dayward knows',
    detail_one: '{{count}} fact',
    detail_other: '{{count, number}} facts',
  },
  concierge: {
    title: 'Concierge',
    detail: 'How it works',
  },
  noMeetings: 'No meetings ahead',
  nextTomorrow: 'Tomorrow: {{title}} at {{time}}',
  nextLater: '{{day}}: {{title}} at {{time}}',
};
