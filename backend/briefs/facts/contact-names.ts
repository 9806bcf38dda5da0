import type { ContactNames } from '@/domain/briefs/mentions';

import { pack, unpack } from '../../packing';
import { readChanges } from '../../records/changes';
import type { UserScope } from '../../records/user-scope';

/** As many as fit one document once compressed. Those changed last are kept. */
const MOST_NAMES = 20_000;

/** Every contact's name and firm, at the cost of one read and the contacts changed since. */
export async function contactNames(user: UserScope): Promise<ContactNames[]> {
  const document = user.privateCollection('briefState').doc('contactNames');
  const kept = (await document.get()).data() as { cursor: number; names: Buffer } | undefined;
  const known = kept ? unpack<ContactNames[]>(kept.names) : [];
  const byId = new Map(known.map((entry) => [entry[0], entry]));
  const contacts = user
    .collection('contacts')
    .select('name', 'company', 'muted', 'deleted', 'changedAt');
  const cursor = await readChanges(contacts, kept?.cursor ?? 0, (changed) => {
    for (const contact of changed) {
      const { name, company = '', muted, deleted } = contact.data();
      byId.delete(contact.id);
      if (!muted && !deleted) byId.set(contact.id, [contact.id, name, company]);
    }
  });
  if (cursor === null) return known;

  const names = [...byId.values()].slice(-MOST_NAMES);
  await user.transact(
    ({ firestore }) => void firestore.set(document, { cursor, names: pack(names) }),
  );
  return names;
}
