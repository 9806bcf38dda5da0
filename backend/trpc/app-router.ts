import { accountsRouter } from '../accounts/router';
import { alertsRouter } from '../alerts/router';
import { briefsRouter } from '../briefs/router';
import { calendarRouter } from '../calendar/router';
import { chatRouter } from '../chat/router';
import { commitmentsRouter } from '../commitments/router';
import { contactsRouter } from '../contacts/router';
import { debriefsRouter } from '../debriefs/router';
import { draftsRouter } from '../drafts/router';
import { factsRouter } from '../facts/router';
import { feedsRouter } from '../feeds/router';
import { mailboxRouter } from '../mailbox/router';
import { meetingsRouter } from '../meetings/router';
import { privacyRouter } from '../privacy/router';
import { profileRouter } from '../profile/router';
import { scenariosRouter } from '../scenarios/router';
import { searchRouter } from '../search/router';
import { signInRouter } from '../sign-in/router';
import { router } from './procedures';

export const appRouter = router({
  accounts: accountsRouter,
  alerts: alertsRouter,
  briefs: briefsRouter,
  calendar: calendarRouter,
  chat: chatRouter,
  commitments: commitmentsRouter,
  contacts: contactsRouter,
  debriefs: debriefsRouter,
  drafts: draftsRouter,
  facts: factsRouter,
  feeds: feedsRouter,
  mailbox: mailboxRouter,
  meetings: meetingsRouter,
  privacy: privacyRouter,
  profile: profileRouter,
  scenarios: scenariosRouter,
  search: searchRouter,
  signIn: signInRouter,
});

export type AppRouter = typeof appRouter;
