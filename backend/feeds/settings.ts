import { z } from 'zod';

import { localeSchema } from '@/types/common';

import { jsonText } from '../setting-types';

export const feedSettings = {
  /** The public feeds behind "Current events": `{"en": ["https://..."], "fr": [...]}`. */
  CURRENT_EVENTS: jsonText
    .pipe(z.partialRecord(localeSchema, z.array(z.url({ protocol: /^https?$/ }))))
    .default({}),
};
