import { router } from '../trpc/procedures';

export const calendarRouter = router({});
