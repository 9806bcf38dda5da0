import { z } from 'zod';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 15;

export const typedEmail = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('signIn.errors.email').max(254, 'signIn.errors.email'));
export const newPassword = z.string().min(8, 'signIn.errors.shortPassword').max(1_000);

/** A code as it is typed or pasted, with or without the space that the mail shows. */
export const typedCode = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(new RegExp(`^[0-9]{${CODE_DIGITS}}$`), 'signIn.errors.codeFormat'));

/** Every code proves the address. The purpose only words the mail and picks the next screen. */
export const codePurpose = z.enum(['signIn', 'reset', 'verify']);
export type CodePurpose = z.infer<typeof codePurpose>;
