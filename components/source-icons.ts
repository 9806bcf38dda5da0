import type { CollectionName } from '@/constants/collections';

import type { IconName } from './Icon';

export const sourceIcons: Record<CollectionName, IconName> = {
  users: 'settings',
  feeds: 'rss',
  briefs: 'headphones',
  signals: 'globe',
  alerts: 'bell',
  commitments: 'check-square',
  contacts: 'user',
  drafts: 'send',
  suggestions: 'check-square',
  meetings: 'calendar',
  accounts: 'link',
  messages: 'mail',
  contactProposals: 'user-plus',
  scenarios: 'git-branch',
  chatMessages: 'message-circle',
  debriefs: 'mic',
  facts: 'user-check',
  notes: 'file-text',
};
