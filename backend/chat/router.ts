import { router } from '../trpc/procedures';

export const chatRouter = router({});
