import type { ReactElement } from 'react';

import type { CollectionName } from '@/constants/collections';
import { openRecord } from '@/lib/navigation';
import type { SourceRef } from '@/types/common';

import { Chip } from './Chip';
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

/** Opens the record that a statement rests on. */
export function SourceChip({ source, label }: { source: SourceRef; label: string }): ReactElement {
  return (
    <Chip icon={sourceIcons[source.collection]} label={label} onPress={() => openRecord(source)} />
  );
}
