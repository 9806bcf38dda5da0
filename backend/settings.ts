import { z } from 'zod';

import { speechSettings } from './briefs/settings';
import { feedSettings } from './feeds/settings';
import { mailboxSettings } from './mailbox/settings';
import { modelSettings } from './model/settings';
import { httpAddress } from './setting-types';

const settingsSchema = z.object({
  /** Where phones and mailed links reach the `api` function. */
  PUBLIC_API_URL: httpAddress,
  /** What a link opens the app with. */
  APP_URL: z.string().endsWith('/').default('dayward://'),
  /** Every key for signing, hashing and encrypting is derived from this one. */
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  ...modelSettings,
  ...speechSettings,
  ...feedSettings,
  ...mailboxSettings,
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${path.join('.')} is not valid (${message})` : `${name} is missing`;
  });
  throw new Error(`Dayward's server settings are incomplete: ${faults.join('; ')}.`);
}
