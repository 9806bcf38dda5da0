import { useLocalSearchParams } from 'expo-router';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactElement } from 'react';

import { MissingScreen } from '@/components/MissingScreen';
import { useIsReady, useRecordLayer } from '@/hooks/use-records';
import { pillarSchema, type Pillar } from '@/types/chat-message';
import { sourceRefSchema, type SourceRef } from '@/types/common';

import { Chat } from './Chat';

export function ChatScreen(): ReactElement {
  const params = useLocalSearchParams();
  const pillar = pillarSchema.safeParse(params.pillar).data;
  const about = sourceRefSchema.safeParse(params).data;
  const isReady = useIsReady('chatMessages');
  const [wasReady, setWasReady] = useState(isReady);
  if (isReady && !wasReady) setWasReady(true);

  if (!pillar || !wasReady) return <MissingScreen isLoading={pillar !== undefined} />;
  return <LatestChat key={`${pillar}/${about?.id}`} pillar={pillar} about={about} />;
}

/** Carries on the pillar's latest conversation, unless the chat was opened on a record. */
function LatestChat({ pillar, about }: { pillar: Pillar; about?: SourceRef }): ReactElement {
  const records = useRecordLayer();
  const [conversationId] = useState(() => {
    const [latest] = records
      .all('chatMessages')
      .filter((message) => message.pillar === pillar)
      .sort((a, b) => b.createdAt - a.createdAt);
    return latest && !about ? latest.conversationId : nanoid();
  });
  return <Chat pillar={pillar} opening={{ conversationId, about }} />;
}
