import { AppError } from '@/domain/app-error';

/** Words a socket or TLS failure for the user. */
export function connectionError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { code = '' } = error as NodeJS.ErrnoException;
  if (/CERT|SELF_SIGNED|UNABLE_TO_VERIFY/.test(code))
    return new AppError('errors.dial.certificate');
  if (/TIMEDOUT|TIMEOUT|ERR_CANCELED/.test(code)) return new AppError('errors.dial.timeout');
  return new AppError('errors.dial.unreachable');
}
