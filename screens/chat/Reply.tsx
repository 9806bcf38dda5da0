import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow, Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { SourceChip } from '@/components/SourceChip';
import { Text } from '@/components/Text';
import { helpScreens, type HelpPage } from '@/constants/help-pages';
import { colors } from '@/constants/theme';
import { replyStatus } from '@/domain/chat/replies';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { openScreen } from '@/lib/navigation';
import type { TextKey } from '@/locales';
import type { ChatMessage } from '@/types/chat-message';

import { ActionCard } from './ActionCard';
import { bubble } from './bubble';

interface ReplyProps {
  message: ChatMessage;
  /** Given for the last reply alone. */
  onRetry?: () => void;
}

export const Reply = memo(function Reply({ message, onRetry }: ReplyProps) {
  const t = useText();
  const status = replyStatus(message, useNow());
  const { id, text, citations, helpPages, actions } = message;
  if (status === 'failed') return <FailedReply message={message} onRetry={onRetry} />;

  return (
    <Column style={styles.reply}>
      <Column gap="xs" aria-live="polite" aria-busy={status === 'writing'} style={styles.bubble}>
        {text !== '' && <Text selectable>{text}</Text>}
        {text === '' && status === 'writing' && (
          <Row>
            <ActivityIndicator aria-hidden color={colors.gold} />
            <Text tone="muted">{t('chat.thinking')}</Text>
          </Row>
        )}
        {status === 'stopped' && (
          <Text size="caption" tone="muted">
            {t('chat.stopped')}
          </Text>
        )}
        {citations.length + helpPages.length > 0 && (
          <ChipRow>
            {citations.map((source) => (
              <SourceChip
                key={source.collection + source.id}
                source={source}
                label={source.label}
              />
            ))}
            {helpPages.map((page) => (
              <HelpChip key={page} page={page as HelpPage} />
            ))}
          </ChipRow>
        )}
      </Column>
      {actions.map((action, index) => (
        <ActionCard key={index} messageId={id} index={index} action={action} />
      ))}
    </Column>
  );
});

function FailedReply({ message, onRetry }: ReplyProps): ReactElement {
  const t = useText();
  const online = useOnline();
  return (
    <Column gap="xs">
      <Notice tone="danger">{t((message.error ?? 'errors.model.timeout') as TextKey)}</Notice>
      {onRetry && (
        <ChipRow>
          <Chip
            emphasis
            icon="rotate-cw"
            label={t('common.retry')}
            disabled={!online}
            onPress={onRetry}
          />
        </ChipRow>
      )}
    </Column>
  );
}

function HelpChip({ page }: { page: HelpPage }): ReactElement | null {
  const t = useText();
  const screen = helpScreens[page];
  if (!screen) return null;
  return (
    <Chip
      emphasis
      icon="arrow-up-right"
      label={t(`help.${page}.title`)}
      onPress={() => openScreen(screen)}
    />
  );
}

const styles = StyleSheet.create({
  reply: { gap: 12 },
  bubble: { ...bubble, alignSelf: 'flex-start', backgroundColor: colors.card },
});
