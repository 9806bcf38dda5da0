import { SECOND } from '@/constants/time';

const LONGEST_WAIT = 30 * SECOND;

/** Waits twice as long after each failure. */
export class RetryTimer {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  schedule(attempt: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(attempt, Math.min(SECOND * 2 ** this.failures++, LONGEST_WAIT));
  }

  reset(): void {
    clearTimeout(this.timer);
    this.failures = 0;
  }
}
