import { createTransport, type Transporter } from 'nodemailer';

import { SECOND } from '@/constants/time';

import { timedSocket } from './dialler/timed-socket';
import type { Settings } from './settings';

const SAFE_DEFAULTS = {
  requireTLS: true,
  connectionTimeout: 15 * SECOND,
  greetingTimeout: 15 * SECOND,
  socketTimeout: 60 * SECOND,
};

/** For one mail through the deployment's server, with our defaults for what its address leaves out. */
export function deploymentTransport(settings: Settings): Transporter {
  const url = new URL(settings.SMTP_URL);
  for (const [option, value] of Object.entries(SAFE_DEFAULTS)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  // A pool may send a mail again by itself when its connection drops.
  url.searchParams.delete('pool');
  const socket = timedSocket(2 * Number(url.searchParams.get('socketTimeout')));
  return createTransport({ url: url.href, socket });
}
