export interface BackgroundTask {
  /** Has the system run `work` now and then while the app is not in use. Call it at start-up. */
  register: (work: () => Promise<void>) => Promise<void>;
}
