import { router } from '../trpc/procedures';

export const meetingsRouter = router({});
