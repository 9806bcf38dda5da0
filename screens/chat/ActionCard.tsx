import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { ChipRow, Column, Row } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { RowText } from '@/components/RowText';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-profile';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import { openRecord } from '@/lib/navigation';
import type { ChatAction } from '@/types/chat-action';

import { describeProposal } from './describe-proposal';

interface ActionCardProps {
  messageId: string;
  index: number;
  action: ChatAction;
}

export function ActionCard({ messageId, index, action }: ActionCardProps): ReactElement {
  const t = useText();
  const online = useOnline();
  const { chat } = useTrpc();
  const confirm = useMutation(chat.confirmAction.mutationOptions({ onSuccess: confirmByTouch }));
  const dismiss = useMutation(chat.dismissAction.mutationOptions());
  const { icon, title, lines } = describeProposal(action.proposal, t, useFormat());
  const result = action.result ?? confirm.data;
  const isDismissed = action.state === 'dismissed' || dismiss.isPending || dismiss.isSuccess;
  const isOpen = !result && !isDismissed;

  return (
    <Card role="group" aria-label={title} highlighted={isOpen}>
      <Row style={styles.head}>
        <IconTile icon={icon} tone={isOpen || result ? 'gold' : 'muted'} />
        <RowText
          title={title}
          detail={isOpen || result ? lines.filter(Boolean).join('\n') : t('chat.action.dismissed')}
        />
      </Row>
      {result && (
        <Row>
          <Column grow>
            <Text role="status" size="caption" tone="success" weight="semibold">
              {t(`chat.action.done.${action.proposal.kind}`)}
            </Text>
          </Column>
          <Chip
            emphasis
            label={t(result.collection === 'drafts' ? 'chat.action.review' : 'chat.action.open')}
            onPress={() => openRecord(result)}
          />
        </Row>
      )}
      {isOpen && (
        <>
          <ErrorNotice error={confirm.error ?? dismiss.error} />
          <ChipRow style={styles.choices}>
            <Chip
              label={t('chat.action.notNow')}
              disabled={!online || confirm.isPending}
              onPress={() => dismiss.mutate({ messageId, index })}
            />
            <Chip
              emphasis
              label={t('common.confirm')}
              busy={confirm.isPending}
              disabled={!online}
              onPress={() => confirm.mutate({ messageId, index })}
            />
          </ChipRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'flex-start', gap: 12 },
  choices: { justifyContent: 'flex-end' },
});
