import type { Job } from '../jobs/job';

export const mailboxJobs: Record<string, Job> = {};
