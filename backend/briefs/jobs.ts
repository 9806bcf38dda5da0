import type { Job } from '../jobs/job';

export const briefJobs: Record<string, Job> = {};
