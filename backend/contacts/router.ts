import { router } from '../trpc/procedures';

export const contactsRouter = router({});
