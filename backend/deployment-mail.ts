import { createTransport, type Transporter } from 'nodemailer';

import { SECOND } from '@/constants/time';

import type { Settings } from './settings';

const SAFE_DEFAULTS = {
  requireTLS: true,
  connectionTimeout: 15 * SECOND,
  greetingTimeout: 15 * SECOND,
  socketTimeout: 60 * SECOND,
};

/** The deployment's SMTP address, with our defaults for the options that it does not give. */
export function deploymentSmtpUrl(settings: Settings): string {
  const url = new URL(settings.SMTP_URL);
  for (const [option, value] of Object.entries(SAFE_DEFAULTS)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  return url.href;
}

export function deploymentTransport(settings: Settings): Transporter {
  return createTransport(deploymentSmtpUrl(settings));
}
