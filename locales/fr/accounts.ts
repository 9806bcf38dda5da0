import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  errors: {
    secretLost: 'Dayward n’a plus les identifiants de ce compte. Reconnectez-le.',
  },
};
