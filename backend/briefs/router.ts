import { router } from '../trpc/procedures';

export const briefsRouter = router({});
