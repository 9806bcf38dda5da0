import type { TextKey, TextParams } from '@/locales';

/** What went wrong, in a form that crosses the network: its code is the key of its message. */
export interface Problem {
  code: TextKey;
  params?: TextParams;
}

/** A failure that the user is told about, in their language. */
export class AppError extends Error implements Problem {
  readonly code: TextKey;
  readonly params?: TextParams;

  constructor(code: TextKey, params?: TextParams) {
    super(code);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

export function problemOf(error: unknown): Problem {
  return error instanceof AppError
    ? { code: error.code, params: error.params }
    : { code: 'errors.unexpected' };
}
