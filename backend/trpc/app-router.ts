import { lazy } from '@trpc/server';

import { router } from './procedures';

/** A new instance loads only the libraries that its first request needs. */
export const appRouter = router({
  accounts: lazy(async () => (await import('../accounts/router')).accountsRouter),
  alerts: lazy(async () => (await import('../alerts/router')).alertsRouter),
  briefs: lazy(async () => (await import('../briefs/router')).briefsRouter),
  calendar: lazy(async () => (await import('../calendar/router')).calendarRouter),
  chat: lazy(async () => (await import('../chat/router')).chatRouter),
  contacts: lazy(async () => (await import('../contacts/router')).contactsRouter),
  debriefs: lazy(async () => (await import('../debriefs/router')).debriefsRouter),
  drafts: lazy(async () => (await import('../drafts/router')).draftsRouter),
  feeds: lazy(async () => (await import('../feeds/router')).feedsRouter),
  mailbox: lazy(async () => (await import('../mailbox/router')).mailboxRouter),
  meetings: lazy(async () => (await import('../meetings/router')).meetingsRouter),
  privacy: lazy(async () => (await import('../privacy/router')).privacyRouter),
  profile: lazy(async () => (await import('../profile/router')).profileRouter),
  scenarios: lazy(async () => (await import('../scenarios/router')).scenariosRouter),
  search: lazy(async () => (await import('../search/router')).searchRouter),
  signIn: lazy(async () => (await import('../sign-in/router')).signInRouter),
});

export type AppRouter = typeof appRouter;
