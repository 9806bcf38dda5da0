/** Concierge's help pages, each with the screen that it explains. Their texts are in locales/. */
export const helpScreens = {
  overview: '/tour',
  atlas: '/',
  feeds: '/cartographer',
  briefs: '/briefs',
  briefTimes: '/settings',
  player: '/briefs',
  keeper: '/keeper',
  drafts: '/keeper?tab=drafts',
  arbiter: '/arbiter',
  contactImport: '/contact-import',
  scenarios: '/scenario/new',
  chats: '/chat/keeper',
  correspondent: '/correspondent',
  accounts: '/accounts',
  cueCards: '/meetings',
  debrief: '/debriefs',
  search: '/search',
  memos: '/memos',
  scribe: '/scribe',
  identity: '/identity',
  alerts: '/settings',
  widgets: null,
  lock: '/settings',
  settings: '/settings',
  offline: null,
  privacy: '/privacy',
  deletion: '/settings',
} as const;

export type HelpPage = keyof typeof helpScreens;
export const helpPages = Object.keys(helpScreens) as HelpPage[];
