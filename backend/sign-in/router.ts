import { router } from '../trpc/procedures';

export const signInRouter = router({});
