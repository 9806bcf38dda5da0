import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { storiesIn, usualFocus, type AtlasContent, type Focus } from '@/domain/signals/atlas';
import { useIsReady } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

import { FocusPicker, useFocusName } from './FocusPicker';
import { StorySheet } from './StorySheet';

interface StoryListProps {
  content: AtlasContent;
  /** Null for the usual list. */
  focus: Focus | null;
  onFocus: (focus: Focus | null) => void;
  restingHeight: number;
  raisedHeight: number;
}

export function StoryList({ content, focus, onFocus, ...heights }: StoryListProps): ReactElement {
  const t = useText();
  const nameOf = useFocusName();
  const isReady = useIsReady('signals');
  const [isPicking, setPicking] = useState(false);
  const shown = useMemo(() => focus ?? usualFocus(content), [content, focus]);
  const stories = useMemo(() => storiesIn(content, shown), [content, shown]);

  const nothing = (
    <Column gap="xs" style={styles.nothing}>
      <Text tone="muted">{t('atlas.list.nothing')}</Text>
      <Chip
        emphasis
        label={t('atlas.list.review')}
        onPress={() => router.navigate('/cartographer')}
      />
    </Column>
  );
  return (
    <>
      <StorySheet
        title={nameOf(shown)}
        stories={stories}
        {...heights}
        empty={isReady ? nothing : <Spinner />}
      >
        {shown.kind !== usualFocus(content).kind && (
          <IconButton
            kind="bare"
            icon="x"
            label={t('atlas.list.clear')}
            onPress={() => onFocus(null)}
          />
        )}
        {content.stories.length > 0 && (
          <IconButton
            kind="bare"
            tone="muted"
            icon="filter"
            label={t('atlas.list.filter')}
            onPress={() => setPicking(true)}
          />
        )}
      </StorySheet>
      {isPicking && (
        <FocusPicker
          content={content}
          current={shown}
          onPick={onFocus}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ nothing: { alignItems: 'flex-start', paddingTop: 11 } });
