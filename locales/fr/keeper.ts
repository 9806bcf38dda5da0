import type { keeper as english } from '../en/keeper';

export const keeper: typeof english = {};
