import type { FailureTrace } from '@/domain/failure-trace';

export interface CrashReporter {
  report: (trace: FailureTrace) => void;
}
