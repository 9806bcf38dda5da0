import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { SourceChip } from '@/components/SourceChip';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { labelOf } from '@/domain/chat/labels';
import { groupBy } from '@/domain/lists';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useRecords } from '@/hooks/use-records';
import { useOnline } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import type { TextKey } from '@/locales';
import type { Citation, Pillar } from '@/types/chat-message';

const CONVERSATIONS_LISTED = 10;

const pillarIcons: Record<Pillar, IconName> = {
  keeper: 'check-square',
  arbiter: 'users',
  cartographer: 'compass',
  concierge: 'help-circle',
};

const suggestions: Record<Pillar | 'about', Record<string, IconName>> = {
  keeper: { first: 'clock', second: 'user', third: 'mail', fourth: 'send' },
  arbiter: { first: 'moon', second: 'calendar', third: 'send', fourth: 'mail' },
  cartographer: { first: 'globe', second: 'rss', third: 'eye', fourth: 'git-branch' },
  concierge: { first: 'sunrise', second: 'link', third: 'shield', fourth: 'grid' },
  about: { first: 'align-left', second: 'zap' },
};

interface WelcomeProps {
  pillar: Pillar;
  about: Citation | null;
  onAsk: (text: string) => void;
  onResume: (conversationId: string) => void;
}

export function Welcome({ pillar, about, onAsk, onResume }: WelcomeProps): ReactElement {
  const t = useText();
  const online = useOnline();
  const topic = about ? 'about' : pillar;
  return (
    <>
      <Column gap="md" style={styles.intro}>
        <IconTile icon={pillarIcons[pillar]} side={64} />
        <Text centered size="reading">
          {t(`chat.${topic}.intro`)}
        </Text>
        {about && <SourceChip source={about} label={about.label} />}
      </Column>
      <View style={styles.grid}>
        {Object.entries(suggestions[topic]).map(([name, icon]) => {
          const text = t(`chat.${topic}.${name}` as TextKey);
          return (
            <TouchableCard
              key={name}
              label={text}
              disabled={!online}
              onPress={() => onAsk(text)}
              style={styles.suggestion}
            >
              <Icon name={icon} />
              <Text size="caption" weight="semibold">
                {text}
              </Text>
            </TouchableCard>
          );
        })}
      </View>
      {!about && <EarlierConversations pillar={pillar} onResume={onResume} />}
    </>
  );
}

function EarlierConversations({
  pillar,
  onResume,
}: Pick<WelcomeProps, 'pillar' | 'onResume'>): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const messages = useRecords('chatMessages');
  const openers = useMemo(() => {
    const inOrder = messages
      .filter((message) => message.pillar === pillar)
      .sort((a, b) => a.createdAt - b.createdAt);
    const conversations = [...groupBy(inOrder, ({ conversationId }) => conversationId).values()];
    return conversations
      .map(([first]) => first)
      .slice(-CONVERSATIONS_LISTED)
      .reverse();
  }, [messages, pillar]);

  if (openers.length === 0) return null;
  return (
    <RowGroup label={t('chat.earlier')}>
      {openers.map((opener) => (
        <LinkRow
          key={opener.id}
          title={opener.about?.label ?? labelOf('chatMessages', opener)}
          detail={format.ago(opener.createdAt, now)}
          onPress={() => onResume(opener.conversationId)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  suggestion: { flexGrow: 1, flexBasis: '40%' },
});
