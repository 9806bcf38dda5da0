import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/MissingScreen';
import { useFetchedRecord, useRecordLayer } from '@/hooks/use-records';
import { useRuntime } from '@/hooks/use-runtime';

import { Chat } from './Chat';

/** Opens a conversation at one message, however old. */
export function ChatMessageScreen(): ReactElement {
  const { api } = useRuntime();
  const records = useRecordLayer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: message, isLoading } = useFetchedRecord('chatMessages', id);

  async function fetchTheRest(conversationId: string): Promise<boolean[]> {
    const ids = await api.chat.messageIds.query({ conversationId });
    const missing = ids.filter((other) => !records.get('chatMessages', other));
    return Promise.all(missing.map((other) => records.fetch('chatMessages', other)));
  }
  useQuery({
    queryKey: ['conversation', message?.conversationId],
    queryFn: message ? () => fetchTheRest(message.conversationId) : skipToken,
  });

  if (!message) return <MissingScreen isLoading={isLoading} />;
  return (
    <Chat
      pillar={message.pillar}
      opening={{ conversationId: message.conversationId, messageId: id }}
    />
  );
}
