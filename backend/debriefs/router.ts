import { router } from '../trpc/procedures';

export const debriefsRouter = router({});
