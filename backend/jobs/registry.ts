import { alertJobs } from '../alerts/jobs';
import { briefJobs } from '../briefs/jobs';
import { calendarJobs } from '../calendar/jobs';
import { commitmentJobs } from '../commitments/jobs';
import { feedJobs } from '../feeds/jobs';
import { mailboxJobs } from '../mailbox/jobs';
import { meetingJobs } from '../meetings/jobs';
import { searchJobs } from '../search/jobs';
import type { Job } from './job';

export const jobs: Record<string, Job> = {
  ...alertJobs,
  ...briefJobs,
  ...calendarJobs,
  ...commitmentJobs,
  ...feedJobs,
  ...mailboxJobs,
  ...meetingJobs,
  ...searchJobs,
};
