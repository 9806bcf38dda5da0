export const tour = {
  skip: 'Skip',
  next: 'Next',
  start: 'Get started',
  progress: 'Card {{page}} of {{pages}}',
  atlas: {
    label: 'Atlas',
    title: 'Your world, on one map',
    text: 'Pick the sources and keywords that matter to you. Atlas shows where the news is happening.',
  },
  brief: {
    label: 'Brief',
    title: 'Hear your day',
    text: 'Morning and evening, Dayward reads you what matters: your day, the world, your people and what it is holding.',
  },
  pillars: {
    label: 'Three pillars',
    title: 'A staff of three',
    text: 'Keeper tracks promises. Arbiter keeps contacts warm. Cartographer watches the news and weighs what-ifs. Each has its own chat.',
  },
  tools: {
    label: 'Tools',
    title: 'Walk in prepared',
    text: 'See what mail waits on you, read a cue card before a meeting, debrief after it, and find anything again with one search.',
  },
  widgets: {
    label: 'Widgets',
    title: 'At a glance',
    text: 'Put your briefs, waiting mail and pending drafts on your home screen. Touch and hold it to add them.',
  },
  notifications: {
    label: 'Notifications',
    title: 'Only when it counts',
    text: 'An overdue promise, a contact gone quiet, a headline you watch for. Each has its own switch, and none sounds at night.',
  },
  privacy: {
    label: 'Privacy',
    title: 'Nothing is sent without you',
    text: 'Every draft waits for your approval. You can lock the app, correct what it believes, and export or delete everything.',
  },
};
