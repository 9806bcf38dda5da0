import { z } from 'zod';

export const httpAddress = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ''));

export const positiveInteger = z.coerce.number().int().positive();

/** A setting whose value is written as JSON. Pipe it into the schema of that value. */
export const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('expected JSON');
    return z.NEVER;
  }
});
