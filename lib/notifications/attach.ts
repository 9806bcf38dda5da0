import type { Runtime } from '../runtime';

export function attachNotifications(_runtime: Runtime): void {}
