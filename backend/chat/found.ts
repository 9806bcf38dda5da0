import type { CollectionName } from '@/constants/collections';
import { isPrivateAddress, mayReachModel } from '@/domain/mail/private-domains';
import type { SourceRef } from '@/types/common';
import type { RecordOf } from '@/types/records';
import type { User } from '@/types/user';

import type { UserScope } from '../records/user-scope';

/** A record of any collection, told apart by `collection`. */
export type Found = {
  [Name in CollectionName]: { collection: Name; record: RecordOf<Name> };
}[CollectionName];

export function foundIn<Name extends CollectionName>(
  collection: Name,
  records: RecordOf<Name>[],
): Found[] {
  return records.map((record) => ({ collection, record }) as Found);
}

/** In the order given, without those that are gone. */
export async function findAll(user: UserScope, sources: readonly SourceRef[]): Promise<Found[]> {
  const found = await Promise.all(
    sources.map(async ({ collection, id }) =>
      foundIn(collection, await user.getMany(collection, [id])),
    ),
  );
  return found.flat();
}

/** Mail at a private domain is kept from the model, and so is what quotes or answers it. */
export async function withoutPrivate(user: UserScope, records: Found[]): Promise<Found[]> {
  const { profile } = user;
  if (profile.privateDomains.length === 0) return records;
  const quoted = await user.getMany(
    'messages',
    records.flatMap((found) => quotedMailOf(found) ?? []),
  );
  const barred = quoted.filter((message) => !mayReachModel(message, profile));
  return records.filter(
    (found) => !isPrivate(found, profile) && !barred.some(({ id }) => id === quotedMailOf(found)),
  );
}

function quotedMailOf({ collection, record }: Found): string | null {
  if (collection === 'commitments') return record.sourceType === 'mail' ? record.sourceId : null;
  return collection === 'facts' && record.source?.collection === 'messages'
    ? record.source.id
    : null;
}

function isPrivate({ collection, record }: Found, profile: User): boolean {
  if (collection === 'messages') return !mayReachModel(record, profile);
  if (collection === 'suggestions') return isPrivateAddress(record.personEmail, profile);
  if (collection === 'drafts')
    return !mayReachModel({ ...record, to: [record.toEmail], replyTo: null }, profile);
  return false;
}
