import { AppError } from '@/domain/app-error';

import { calendarLimits } from '../limits';

/** Counts the meetings found, and throws once the reading has cost too much. */
export type Effort = (meetings?: number) => void;

/** For one account's files. A few lines of rules can take minutes, while other users' work waits. */
export function limitedEffort(): Effort {
  const start = process.cpuUsage();
  let found = 0;
  return (meetings = 0) => {
    found += meetings;
    const usedMs = process.cpuUsage(start).user / 1_000;
    if (found > calendarLimits.meetings || usedMs > calendarLimits.processorMs)
      throw new AppError('calendar.errors.tooMany');
  };
}
