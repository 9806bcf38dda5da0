import type { BackgroundTask } from '@/lib/services/background-task';

export const backgroundTask: BackgroundTask = {};
