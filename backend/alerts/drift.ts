import { driftAlert } from '@/domain/alerts/causes';
import { driftStateOf } from '@/domain/drift';
import { chunk } from '@/domain/lists';
import type { Contact } from '@/types/contact';

import { inTurn } from '../in-turn';
import { checkChanges } from '../records/changes';
import type { UserScope } from '../records/user-scope';
import { raiseAlertsIn } from './raise';

const CONTACTS_PER_TRANSACTION = 200;

/** Brings stored drift up to date, and alerts. It reads only contacts that were edited or are due. */
export function checkDrift(user: UserScope): Promise<void> {
  return inTurn(`${user.uid}/drift`, async () => {
    await checkChanges(user, 'contacts', 'drift', (changed) => settle(user, changed));
    const now = user.server.now();
    await settle(user, await user.list('contacts', (all) => all.where('driftCheckAt', '<=', now)));
  });
}

function isStale(contact: Contact, now: number): boolean {
  return Object.entries(driftStateOf(contact, now)).some(
    ([field, value]) => contact[field as keyof Contact] !== value,
  );
}

async function settle(user: UserScope, contacts: Contact[]): Promise<void> {
  const now = user.server.now();
  const staleIds = contacts.filter((contact) => isStale(contact, now)).map(({ id }) => id);
  for (const ids of chunk(staleIds, CONTACTS_PER_TRANSACTION)) {
    await user.transact(async (transaction) => {
      const current = await transaction.getMany('contacts', ids);
      const alerts = current
        .filter((contact) => !contact.driftAlerted && driftStateOf(contact, now).driftAlerted)
        .map((contact) => driftAlert(contact, now, user.t));
      await raiseAlertsIn(transaction, user, alerts);
      for (const contact of current)
        transaction.update('contacts', contact.id, driftStateOf(contact, now));
    });
  }
}
