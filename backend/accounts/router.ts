import { router } from '../trpc/procedures';

export const accountsRouter = router({});
