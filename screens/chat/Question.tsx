import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column } from '@/components/Layout';
import { SourceChip } from '@/components/SourceChip';
import { Text } from '@/components/Text';
import { colors, radius } from '@/constants/theme';
import { ATTACHMENT_CHARACTERS } from '@/domain/chat/attachments';
import { parseQuery } from '@/domain/search/query';
import { excerpt, locate } from '@/domain/search/snippet';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useAccount } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import type { ChatMessage } from '@/types/chat-message';

import { keptAttachment } from './attachments';
import { bubble } from './bubble';

export const Question = memo(function Question({ message }: { message: ChatMessage }) {
  const t = useText();
  const format = useFormat();
  const { about, text, attachmentName, attachmentCut } = message;
  return (
    <Column gap="xs" style={styles.question}>
      {about && <SourceChip source={about} label={about.label} />}
      {message.attachmentKind === 'image' && <Picture message={message} />}
      {attachmentName !== null && <Chip icon="paperclip" label={attachmentName} />}
      {message.attachmentText !== '' && <SoughtPassage text={message.attachmentText} />}
      {attachmentCut && (
        <Text size="caption" tone="muted">
          {t('chat.attachment.cut', { characters: format.number(ATTACHMENT_CHARACTERS) })}
        </Text>
      )}
      {text !== '' && (
        <View style={styles.bubble}>
          <Text selectable tone="onGold">
            {text}
          </Text>
        </View>
      )}
    </Column>
  );
});

/** The place in the attached file that a search led to. */
function SoughtPassage({ text }: { text: string }): ReactElement | null {
  const { locale } = useProfile();
  const { find } = useLocalSearchParams<{ find?: string }>();
  const place = find ? locate(parseQuery(find, locale), [text]) : null;
  return (
    place && (
      <Card highlighted>
        <Text selectable>{excerpt(text, place.start)}</Text>
      </Card>
    )
  );
}

/** Only the device that attached an image has it. */
function Picture({ message }: { message: ChatMessage }): ReactElement | null {
  const { media } = useAccount();
  const { data: image } = useQuery({
    queryKey: ['attachment', message.id],
    queryFn: () => keptAttachment(media, message),
    staleTime: Infinity,
  });
  return image ? (
    <Image
      source={image.uri}
      alt={image.name}
      accessibilityLabel={image.name}
      style={styles.picture}
    />
  ) : null;
}

const styles = StyleSheet.create({
  question: { alignItems: 'flex-end' },
  bubble: { ...bubble, backgroundColor: colors.gold },
  picture: { width: 200, height: 150, borderRadius: radius.field, backgroundColor: colors.card },
});
