import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { ChipRow, Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { usePrepareDraft } from '@/hooks/use-prepare-draft';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Message } from '@/types/message';

import { shownReason, StateReason } from './StateReason';
import { useMoveMessage } from './use-move-message';

function WaitingActions({ message, sender }: { message: Message; sender: string }): ReactElement {
  const t = useText();
  const prepareDraft = usePrepareDraft();
  const move = useMoveMessage();
  return (
    <ChipRow>
      <Chip
        emphasis
        label={t('mail.draftReply')}
        spokenLabel={`${t('mail.draftReply')}, ${sender}`}
        onPress={() =>
          prepareDraft({ reason: 'reply', source: { collection: 'messages', id: message.id } })
        }
      />
      <Chip
        label={t('mail.markHandled')}
        spokenLabel={`${t('mail.markHandled')}, ${sender}`}
        onPress={() => move(message, 'handled')}
      />
    </ChipRow>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
}: {
  message: Message;
}): ReactElement {
  const t = useText();
  const when = useFormat().ago(message.receivedAt, useNow());
  const sender = message.fromName || message.fromEmail || t('mail.unknownSender');
  const subject = message.subject || t('mail.noSubject');
  const reason = shownReason(message);
  return (
    <Card>
      <Touchable
        label={`${sender}, ${subject}, ${when}`}
        onPress={() => openRecord({ collection: 'messages', id: message.id })}
        style={styles.summary}
      >
        <Avatar name={sender} />
        <Column grow gap="xs">
          <Row>
            <Column grow>
              <Text weight="semibold" numberOfLines={1}>
                {sender}
              </Text>
            </Column>
            {message.attachmentNames.length > 0 && <Icon name="paperclip" size={13} tone="muted" />}
            <Text size="caption" tone="muted">
              {when}
            </Text>
          </Row>
          <Text numberOfLines={1}>{subject}</Text>
          {reason ? (
            <StateReason reason={reason} />
          ) : (
            <Text size="caption" tone="muted" numberOfLines={2}>
              {message.snippet}
            </Text>
          )}
        </Column>
      </Touchable>
      {message.state === 'waiting' && <WaitingActions message={message} sender={sender} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md - space.xs },
});
