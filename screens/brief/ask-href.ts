import type { CollectionName } from '@/constants/collections';
import { chatHref } from '@/lib/links';
import type { Pillar } from '@/types/chat-message';
import type { SourceRef } from '@/types/common';

const pillars: Partial<Record<CollectionName, Pillar>> = {
  contacts: 'arbiter',
  meetings: 'arbiter',
  messages: 'arbiter',
  feeds: 'cartographer',
  scenarios: 'cartographer',
  signals: 'cartographer',
};

/** The chat of the pillar that looks after a record, opened on that record. */
export function askHref(subject: SourceRef): string {
  return subject.collection === 'accounts'
    ? chatHref('concierge')
    : chatHref(pillars[subject.collection] ?? 'keeper', subject);
}
