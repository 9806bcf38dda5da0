import { start } from '@/start';

import { functionUrl, portsFrom } from '../addresses';
import { crashes } from '../crash-log';
import { showDevPageBeside } from './dev-page-panel';
import { backgroundTask } from './stand-ins/background-task';
import { biometrics } from './stand-ins/biometrics';
import { dictation } from './stand-ins/dictation';
import { files } from './stand-ins/files';
import { media } from './stand-ins/media-store';
import { Pager } from './stand-ins/Pager';
import { push } from './stand-ins/push-service';
import { RichEditor } from './stand-ins/RichEditor';
import { storage } from './stand-ins/storage';
import { widgets } from './stand-ins/widgets';

const ports = portsFrom(Number(location.port));

showDevPageBeside(ports);

start({
  apiUrl: functionUrl(ports, 'api'),
  fetch: (address, request) => fetch(address, request),
  connect: async () => (await import('./emulated-cloud')).emulatedCloud(ports),
  storage,
  files,
  biometrics,
  dictation,
  backgroundTask,
  widgets,
  Pager,
  RichEditor,
  push,
  media,
  crashes,
});
