import { publicAddressesOnly } from './dialler/address-policy';
import { createFunctions } from './functions';
import { readSettings } from './settings';

export const { api, leaseJobs, runJobs, profileChanged } = createFunctions(
  () => ({ settings: readSettings(process.env), now: Date.now, addresses: publicAddressesOnly }),
  { secrets: ['SECRET_KEY', 'SMTP_URL'] },
);
