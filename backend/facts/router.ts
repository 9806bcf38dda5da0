import { router } from '../trpc/procedures';

export const factsRouter = router({});
