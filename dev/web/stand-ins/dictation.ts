import type { Dictation } from '@/lib/services/dictation';

export const dictation: Dictation = {};
