import 'intl-pluralrules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch as streamingFetch } from 'expo/fetch';

import type { Services } from '../services';
import { backgroundTask } from './background-task';
import { biometrics } from './biometrics';
import { dictation } from './dictation';
import { files } from './files';
import { Pager } from './Pager';
import { RichEditor } from './RichEditor';
import { widgets } from './widgets';

/** What a phone provides, whichever Firebase project it talks to. */
export const phoneServices: Omit<Services, 'apiUrl' | 'connect'> = {
  fetch: streamingFetch as typeof fetch,
  storage: AsyncStorage,
  files,
  biometrics,
  dictation,
  backgroundTask,
  widgets,
  Pager,
  RichEditor,
};
