import { router } from '../trpc/procedures';

export const draftsRouter = router({});
