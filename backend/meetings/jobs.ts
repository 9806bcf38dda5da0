import type { Job } from '../jobs/job';

export const meetingJobs: Record<string, Job> = {};
