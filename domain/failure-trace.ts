export interface FailureTrace {
  name: string;
  code?: string;
  frames: string[];
}

/**
 * Where something failed: the error's class, code and stack frames. Its message is left out,
 * because libraries quote mail text, prompts and credentials in theirs.
 */
export function traceOf(error: unknown): FailureTrace {
  const {
    name = 'Error',
    code,
    message = '',
    stack = '',
  } = Object(error) as Partial<Error & { code: string }>;
  const lines = stack.replace(message, '').split('\n');
  return {
    name,
    code,
    frames: lines.filter((line) => /^\s+at /.test(line)).map((line) => line.trim()),
  };
}
