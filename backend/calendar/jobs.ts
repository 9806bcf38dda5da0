import type { Job } from '../jobs/job';

export const calendarJobs: Record<string, Job> = {};
