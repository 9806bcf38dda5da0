import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  errors: {
    secretLost: 'Dayward hat die Zugangsdaten dieses Kontos nicht mehr. Verbinden Sie es erneut.',
  },
};
