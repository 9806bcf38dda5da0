import { z } from 'zod';

export const mailServerSchema = z.object({
  host: z.string().trim().toLowerCase().min(1).max(253),
  port: z.int().min(1).max(65_535),
  /** TLS from the first byte, or a required upgrade to it. There is no way without. */
  security: z.enum(['tls', 'starttls']),
});
export type MailServer = z.infer<typeof mailServerSchema>;

/** How to reach a mailbox: everything but the secret. */
export const mailLoginSchema = z.object({
  username: z.string().trim().min(1).max(254),
  imap: mailServerSchema,
  smtp: mailServerSchema,
  /** The OAuth provider's id in the server's settings. Null for a password. */
  providerId: z.string().nullable().default(null),
});
export type MailLogin = z.infer<typeof mailLoginSchema>;

export const mailboxAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const passwordLoginSchema = mailLoginSchema
  .omit({ providerId: true })
  .extend({ address: mailboxAddress, password: z.string().min(1).max(1_000) });

export const mailProviderSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  domains: z.array(z.string().toLowerCase()).default([]),
  imap: mailServerSchema,
  smtp: mailServerSchema,
  /** Which password it takes from a mail program. */
  password: z.enum(['usual', 'app', 'none']).default('usual'),
});
export type MailProvider = z.infer<typeof mailProviderSchema> & { hasOAuth: boolean };
