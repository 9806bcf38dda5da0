import { router } from '../trpc/procedures';

export const scenariosRouter = router({});
