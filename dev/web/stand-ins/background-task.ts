import type { BackgroundTask } from '@/lib/services/background-task';

/** Run it from the console with `dispatchEvent(new Event('backgroundtask'))`. */
export const backgroundTask: BackgroundTask = {
  register(work) {
    addEventListener(
      'backgroundtask',
      () => void work().then(() => dispatchEvent(new Event('backgroundtaskdone'))),
    );
    return Promise.resolve();
  },
};
