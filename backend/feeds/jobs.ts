import type { Job } from '../jobs/job';

export const feedJobs: Record<string, Job> = {};
