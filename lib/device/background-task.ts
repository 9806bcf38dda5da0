import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../services/background-task';

const TASK = 'dayward-sync';
const EVERY_MINUTES = 30;

export const backgroundTask: BackgroundTask = {
  async register(work) {
    defineTask(TASK, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
    await registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
  },
};
