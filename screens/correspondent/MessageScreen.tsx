import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ChatButton } from '@/components/ChatButton';
import { Chip } from '@/components/Chip';
import { PageHeader } from '@/components/Headers';
import { ChipRow, Column } from '@/components/Layout';
import { MissingScreen } from '@/components/MissingScreen';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { usePrepareDraft } from '@/hooks/use-prepare-draft';
import { useFetchedRecord } from '@/hooks/use-records';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import type { Message } from '@/types/message';

import { MailCard } from './MailCard';
import { shownReason, StateReason } from './StateReason';
import { useMoveMessage } from './use-move-message';
import { useRestOfThread } from './use-thread';

export function MessageScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, isLoading } = useFetchedRecord('messages', id);
  if (!record) return <MissingScreen title={t('mail.message')} isLoading={isLoading} />;
  return <MessageWithThread message={record} />;
}

function StateActions({ message }: { message: Message }): ReactElement {
  const t = useText();
  const move = useMoveMessage();
  const reason = shownReason(message);
  const { state } = message;
  return (
    <>
      {reason && <StateReason reason={reason} />}
      <ChipRow>
        {state !== 'handled' && (
          <Chip
            icon="check"
            label={t('mail.markHandled')}
            onPress={() => move(message, 'handled')}
          />
        )}
        {state !== 'waiting' && (
          <Chip
            icon={state === 'handled' ? 'rotate-ccw' : 'flag'}
            label={t(state === 'handled' ? 'mail.moveBack' : 'mail.markWaiting')}
            onPress={() => move(message, 'waiting')}
          />
        )}
      </ChipRow>
    </>
  );
}

function MessageWithThread({ message }: { message: Message }): ReactElement {
  const t = useText();
  const online = useOnline();
  const prepareDraft = usePrepareDraft();
  const rest = useRestOfThread(message);
  const source = { collection: 'messages', id: message.id } as const;
  const isReceived = message.folder === 'inbox';
  const canReply = isReceived && Boolean(message.replyTo ?? message.fromEmail);
  return (
    <Screen
      header={
        <PageHeader title={t('mail.message')}>
          <ChatButton label={t('mail.askKeeper')} pillar="keeper" about={source} />
        </PageHeader>
      }
      footer={
        canReply && (
          <Button
            kind={message.automatic ? 'secondary' : 'primary'}
            icon="corner-up-left"
            label={t('mail.draftReply')}
            disabled={!online}
            onPress={() => prepareDraft({ reason: 'reply', source })}
          />
        )
      }
    >
      <Column gap="xs">
        <Text selectable role="heading" aria-level={2} size="title" weight="bold">
          {message.subject || t('mail.noSubject')}
        </Text>
        {isReceived && <StateActions message={message} />}
      </Column>
      <MailCard isMain message={message} />
      {rest.length > 0 && <SectionLabel>{t('mail.thread')}</SectionLabel>}
      {rest.map((other) => (
        <MailCard key={other.id} message={other} />
      ))}
    </Screen>
  );
}
