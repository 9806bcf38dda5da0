import { router } from '../trpc/procedures';

export const mailboxRouter = router({});
