import type { Job } from '../jobs/job';

export const commitmentJobs: Record<string, Job> = {};
