import { z } from 'zod';

import { decodeText } from '@/backend/decode-text';

/** The rows of a JSONL file. A row that does not fit is named by its line. */
export function readJsonLines<Row>(bytes: Buffer, schema: z.ZodType<Row>): Row[] {
  return decodeText(bytes)
    .split(/\r\n?|\n/)
    .flatMap((line, index) => {
      try {
        return line.trim() ? [schema.parse(JSON.parse(line))] : [];
      } catch (error) {
        const reason = error instanceof z.ZodError ? z.prettifyError(error) : 'it is not JSON.';
        throw new Error(`Line ${index + 1} cannot be read: ${reason}`);
      }
    });
}
