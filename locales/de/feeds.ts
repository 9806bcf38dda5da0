import type { feeds as english } from '../en/feeds';

export const feeds: typeof english = {};
