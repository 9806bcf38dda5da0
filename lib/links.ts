import type { CollectionName } from '@/constants/collections';
import type { Pillar } from '@/types/chat-message';
import type { SourceRef } from '@/types/common';

const screens: Record<CollectionName, (id: string) => string> = {
  users: () => '/settings',
  feeds: (id) => `/feed/${id}`,
  briefs: (id) => `/brief/${id}`,
  signals: (id) => `/signal/${id}`,
  alerts: () => '/alerts',
  commitments: (id) => `/commitment/${id}`,
  contacts: (id) => `/contact/${id}`,
  drafts: (id) => `/draft/${id}`,
  suggestions: (id) => `/keeper?suggestion=${id}`,
  meetings: (id) => `/meeting/${id}`,
  accounts: () => '/accounts',
  messages: (id) => `/message/${id}`,
  contactProposals: () => '/contact-proposals',
  scenarios: (id) => `/scenario/${id}`,
  chatMessages: (id) => `/chat-message/${id}`,
  debriefs: (id) => `/debrief/${id}`,
  facts: (id) => `/identity?fact=${id}`,
  notes: (id) => `/note/${id}`,
};

/** The screen that shows a record. */
export function sourceHref({ collection, id }: SourceRef): string {
  return screens[collection](encodeURIComponent(id));
}

/** A pillar's chat, optionally opened on one record. */
export function chatHref(pillar: Pillar, about?: SourceRef): string {
  return about
    ? `/chat/${pillar}?collection=${about.collection}&id=${encodeURIComponent(about.id)}`
    : `/chat/${pillar}`;
}
