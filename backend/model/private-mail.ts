import { mayReachModel } from '@/domain/mail/private-domains';
import type { SourceRef } from '@/types/common';

import { findAll, type Found } from '../records/found';
import type { UserScope } from '../records/user-scope';

/** Mail at a private domain is kept from the model, and so is whatever quotes or answers it. */
export async function withoutPrivate<Some extends Found>(
  user: UserScope,
  records: Some[],
): Promise<Some[]> {
  if (user.profile.privateDomains.length === 0) return records;
  const withheld = await Promise.all(records.map((found) => isPrivate(user, found)));
  return records.filter((_, index) => !withheld[index]);
}

/** The same for one record. Mail that is gone counts as private, since nothing says whose it was. */
export async function isWithheld(user: UserScope, source: SourceRef): Promise<boolean> {
  if (user.profile.privateDomains.length === 0) return false;
  const [found] = await findAll(user, [source]);
  return found ? isPrivate(user, found) : source.collection === 'messages';
}

async function isPrivate(user: UserScope, found: Found): Promise<boolean> {
  const { collection, record } = found;
  if (collection === 'messages') return !mayReachModel(record, user.profile);
  if (
    collection === 'drafts' &&
    !mayReachModel({ ...record, to: [record.toEmail], replyTo: null }, user.profile)
  )
    return true;
  const origin = originOf(found);
  return origin !== null && isWithheld(user, origin);
}

function originOf({ collection, record }: Found): SourceRef | null {
  if (collection === 'drafts' || collection === 'facts') return record.source;
  if (collection === 'suggestions') return { collection: 'messages', id: record.messageId };
  if (collection === 'commitments' && record.sourceType === 'mail' && record.sourceId)
    return { collection: 'messages', id: record.sourceId };
  return null;
}
