import { chunk } from '@/domain/lists';
import type { Contact } from '@/types/contact';

import { checkDrift } from '../alerts/drift';
import type { UserScope } from '../records/user-scope';

/** Firestore's limit for `array-contains-any`. */
const ADDRESSES_PER_QUERY = 30;

/** The contacts that have these addresses, by address in lower case. */
export async function contactsByEmail(
  user: UserScope,
  emails: Iterable<string>,
): Promise<Map<string, Contact>> {
  const wanted = new Set([...emails].map((email) => email.toLowerCase()));
  const pages = await Promise.all(
    chunk([...wanted], ADDRESSES_PER_QUERY).map((some) =>
      user.list('contacts', (all) => all.where('emails', 'array-contains-any', some)),
    ),
  );
  const found = new Map<string, Contact>();
  for (const contact of pages.flat())
    for (const email of contact.emails)
      if (wanted.has(email) && !found.has(email)) found.set(email, contact);
  return found;
}

/** The contacts with the most drift, highest first. Muted ones are left out. */
export async function quietContacts(user: UserScope, most: number): Promise<Contact[]> {
  await checkDrift(user);
  return user.list('contacts', (all) =>
    all.where('driftScore', '>', 0).orderBy('driftScore', 'desc').limit(most),
  );
}

export async function countQuietContacts(user: UserScope): Promise<number> {
  await checkDrift(user);
  const quiet = await user.collection('contacts').where('driftScore', '>', 0).count().get();
  return quiet.data().count;
}
