import type { ReactElement } from 'react';

import { chatHref } from '@/lib/links';
import { openScreen } from '@/lib/navigation';
import type { Pillar } from '@/types/chat-message';
import type { SourceRef } from '@/types/common';

import { IconButton } from './IconButton';

interface ChatButtonProps {
  label: string;
  pillar: Pillar;
  about?: SourceRef;
}

export function ChatButton({ label, pillar, about }: ChatButtonProps): ReactElement {
  return (
    <IconButton
      icon="message-circle"
      label={label}
      onPress={() => openScreen(chatHref(pillar, about))}
    />
  );
}
