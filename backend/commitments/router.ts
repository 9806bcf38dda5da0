import { router } from '../trpc/procedures';

export const commitmentsRouter = router({});
