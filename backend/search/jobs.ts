import type { Job } from '../jobs/job';

export const searchJobs: Record<string, Job> = {};
