import { router } from '../trpc/procedures';

export const privacyRouter = router({});
