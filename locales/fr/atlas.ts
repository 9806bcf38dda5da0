import type { atlas as english } from '../en/atlas';

export const atlas: typeof english = {};
