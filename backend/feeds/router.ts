import { router } from '../trpc/procedures';

export const feedsRouter = router({});
