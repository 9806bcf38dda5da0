import { gunzipSync, gzipSync } from 'node:zlib';

import { Timestamp } from 'firebase-admin/firestore';

import type { ContactNames } from '@/domain/briefs/mentions';

import type { UserScope } from '../../records/user-scope';

/** As many as fit one document once compressed. Those changed last are kept. */
const MOST_NAMES = 20_000;

/** Every contact's name and firm, at the cost of one read and the contacts changed since. */
export async function contactNames(user: UserScope): Promise<ContactNames[]> {
  const document = user.privateCollection('briefState').doc('contactNames');
  const kept = (await document.get()).data() as { cursor: Timestamp; names: Buffer } | undefined;
  const known = kept ? (JSON.parse(gunzipSync(kept.names).toString()) as ContactNames[]) : [];
  const { docs: changed } = await user
    .collection('contacts')
    .where('changedAt', '>', kept?.cursor ?? Timestamp.fromMillis(0))
    .orderBy('changedAt')
    .select('name', 'company', 'muted', 'deleted', 'changedAt')
    .get();
  const newest = changed.at(-1);
  if (!newest) return known;

  const byId = new Map(known.map((entry) => [entry[0], entry]));
  for (const contact of changed) {
    const { name, company = '', muted, deleted } = contact.data();
    byId.delete(contact.id);
    if (!muted && !deleted) byId.set(contact.id, [contact.id, name, company]);
  }
  const names = [...byId.values()].slice(-MOST_NAMES);
  await user.transact(({ firestore }) => {
    firestore.set(document, {
      cursor: newest.get('changedAt'),
      names: gzipSync(JSON.stringify(names)),
    });
  });
  return names;
}
