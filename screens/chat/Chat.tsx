import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactElement } from 'react';

import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useErrorToast, useText } from '@/hooks/use-text';
import type { Pillar } from '@/types/chat-message';

import { Composer } from './Composer';
import { Thread } from './Thread';
import { useConversation, type Opening } from './use-conversation';
import { Welcome } from './Welcome';

interface ChatProps {
  pillar: Pillar;
  opening: Opening;
}

export function Chat({ pillar, opening: first }: ChatProps): ReactElement {
  const [opening, open] = useState(first);
  return (
    <Conversation key={opening.conversationId} pillar={pillar} opening={opening} onOpen={open} />
  );
}

function Conversation({
  pillar,
  opening,
  onOpen,
}: ChatProps & { onOpen: (opening: Opening) => void }): ReactElement {
  const t = useText();
  const showError = useErrorToast();
  const { messages, about, isWriting, ask, retry, stop } = useConversation(pillar, opening);
  const hasBegun = messages.length > 0;

  return (
    <Screen
      scroll={!hasBegun}
      offlineDetail={t('chat.offline')}
      header={
        <PageHeader leave="close" title={t(`chat.${pillar}.name`)}>
          {(hasBegun || about) && (
            <IconButton
              icon="edit"
              label={t('chat.newConversation')}
              onPress={() => onOpen({ conversationId: nanoid() })}
            />
          )}
        </PageHeader>
      }
      footer={
        <Composer
          pillar={pillar}
          isWriting={isWriting}
          onSend={ask}
          onStop={() => void stop().catch(showError)}
        />
      }
    >
      {hasBegun ? (
        <Thread
          messages={messages}
          soughtId={opening.messageId}
          onRetry={() => void retry().catch(showError)}
        />
      ) : (
        <Welcome
          pillar={pillar}
          about={about}
          onAsk={(text) => void ask(text, null).catch(showError)}
          onResume={(conversationId) => onOpen({ conversationId })}
        />
      )}
    </Screen>
  );
}
