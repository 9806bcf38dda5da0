import { z } from 'zod';

import { instant } from './common';

export const cueCardSchema = z.object({ madeAt: instant });
export type CueCard = z.infer<typeof cueCardSchema>;
