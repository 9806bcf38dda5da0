import type { arbiter as english } from '../en/arbiter';

export const arbiter: typeof english = {};
