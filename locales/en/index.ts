import { accounts } from './accounts';
import { alerts } from './alerts';
import { arbiter } from './arbiter';
import { atlas } from './atlas';
import { brief } from './brief';
import { calendar } from './calendar';
import { chat } from './chat';
import { common } from './common';
import { debrief } from './debrief';
import { drafts } from './drafts';
import { errors } from './errors';
import { facts } from './facts';
import { feeds } from './feeds';
import { help } from './help';
import { keeper } from './keeper';
import { lock } from './lock';
import { mail } from './mail';
import { meetings } from './meetings';
import { notes } from './notes';
import { privacy } from './privacy';
import { scenarios } from './scenarios';
import { search } from './search';
import { settings } from './settings';
import { signIn } from './sign-in';
import { tools } from './tools';
import { tour } from './tour';
import { widgets } from './widgets';

export const en = {
  accounts,
  alerts,
  arbiter,
  atlas,
  brief,
  calendar,
  chat,
  common,
  debrief,
  drafts,
  errors,
  facts,
  feeds,
  help,
  keeper,
  lock,
  mail,
  meetings,
  notes,
  privacy,
  scenarios,
  search,
  settings,
  signIn,
  tools,
  tour,
  widgets,
};
