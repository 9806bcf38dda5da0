import { z } from 'zod';

import { mailProviderSchema } from '@/types/mail-login';

import { httpAddress, jsonText, positiveInteger } from '../setting-types';

const oauthSchema = z.object({
  authorizationUrl: httpAddress,
  tokenUrl: httpAddress,
  clientId: z.string().min(1),
  clientSecret: z.string().optional(),
  scopes: z.array(z.string()),
  /** More parameters for the consent page, such as Google's `access_type`. */
  parameters: z.record(z.string(), z.string()).default({}),
});
export type OAuthSettings = z.infer<typeof oauthSchema>;

export const mailboxSettings = {
  MAIL_PROVIDERS: jsonText
    .pipe(z.array(mailProviderSchema.extend({ oauth: oauthSchema.optional() })))
    .default([]),
  /** How long a user's mail server may stay silent. */
  MAIL_TIMEOUT_SECONDS: positiveInteger.default(30),
};
