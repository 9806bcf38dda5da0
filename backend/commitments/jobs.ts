import { UNFINISHED_SENDS, unfinishedSends } from '../drafts/unfinished';
import type { Job } from '../jobs/job';
import { automaticChases } from './automatic-chases';

export const commitmentJobs: Record<string, Job> = {
  automaticChases,
  [UNFINISHED_SENDS]: unfinishedSends,
};
