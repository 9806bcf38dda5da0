import type { Job } from '../jobs/job';

export const alertJobs: Record<string, Job> = {};
