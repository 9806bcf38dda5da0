import type { ComponentType } from 'react';

import type { BackgroundTask } from './background-task';
import type { Biometrics } from './biometrics';
import type { Cloud } from './cloud';
import type { CrashReporter } from './crash-reporter';
import type { Dictation } from './dictation';
import type { Files } from './files';
import type { MediaStore } from './media-store';
import type { PagerProps } from './pager';
import type { PushService } from './push-service';
import type { RichEditorProps } from './rich-editor';
import type { KeyValueStore } from './storage';
import type { Widgets } from './widgets';

/** Everything that an entry point hands to `start`. */
export interface Services {
  apiUrl: string;
  /** Must stream its response, for chat replies. */
  fetch: typeof fetch;
  /** Called once the device's copy is on screen, so that Firebase never delays the start. */
  connect: () => Promise<Cloud>;
  storage: KeyValueStore;
  files: Files;
  biometrics: Biometrics;
  dictation: Dictation;
  backgroundTask: BackgroundTask;
  widgets: Widgets;
  Pager: ComponentType<PagerProps>;
  RichEditor: ComponentType<RichEditorProps>;
  push?: PushService;
  media?: MediaStore;
  crashes?: CrashReporter;
}
