import { write } from 'firebase-functions/logger';

import { traceOf } from '@/domain/failure-trace';

export function logFailure(where: string, error: unknown): void {
  write({ severity: 'ERROR', message: `${where} failed`, ...traceOf(error) });
}
