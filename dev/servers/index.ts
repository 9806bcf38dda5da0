import { calendarServer } from './calendar';
import { feedsServer } from './feeds';
import type { LoopbackServer } from './loopback-server';
import { mailCatcherServer } from './mail-catcher';
import { mailboxServer } from './mailbox';
import { modelServer } from './model';
import { speechServer } from './speech';

export const loopbackServers: LoopbackServer[] = [
  mailCatcherServer,
  modelServer,
  speechServer,
  feedsServer,
  mailboxServer,
  calendarServer,
];
