import type { Contact } from '@/types/contact';

import { checkDrift } from '../alerts/drift';
import { countOf, listMatching } from '../records/queries';
import type { UserScope } from '../records/user-scope';

/** The contacts that have these addresses, by address in lower case. */
export async function contactsByEmail(
  user: UserScope,
  emails: Iterable<string>,
): Promise<Map<string, Contact>> {
  const wanted = new Set([...emails].map((email) => email.toLowerCase()));
  const contacts = await listMatching(user, 'contacts', ['emails', 'array-contains-any', wanted]);
  const found = new Map<string, Contact>();
  for (const contact of contacts)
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
  return countOf(user.collection('contacts').where('driftScore', '>', 0));
}
