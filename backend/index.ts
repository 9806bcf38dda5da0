import { parseEnv } from 'node:util';

import { defineString } from 'firebase-functions/params';

import { publicAddressesOnly } from './dialler/address-policy';
import { createFunctions } from './functions';
import { readSettings } from './settings';

// One secret holds every confidential setting, so that optional ones need no placeholder.
export const { api, leaseJobs, runJobs, profileChanged } = createFunctions(
  () => ({
    settings: readSettings({ ...process.env, ...parseEnv(process.env.SECRET_SETTINGS ?? '') }),
    now: Date.now,
    addresses: publicAddressesOnly,
  }),
  { region: defineString('REGION'), secrets: ['SECRET_SETTINGS'] },
);
