import type { debrief as english } from '../en/debrief';

export const debrief: typeof english = {};
