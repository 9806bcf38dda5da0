import type { brief as english } from '../en/brief';

export const brief: typeof english = {};
