export type BackgroundTask = Record<string, never>;
