import type { Runtime } from '../runtime';

export function attachBackgroundWork(_runtime: Runtime): void {}
