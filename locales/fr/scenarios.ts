import type { scenarios as english } from '../en/scenarios';

export const scenarios: typeof english = {};
