import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Sentence } from '@/domain/briefs/transcript';

import { SentenceActions } from './SentenceActions';

interface SentenceRowProps {
  sentence: Sentence;
  writtenAt: number;
  isSpoken: boolean;
  isDimmed: boolean;
  hasActions: boolean;
  /** Absent while the brief has no voice. */
  onSeek?: (sentence: Sentence) => void;
  reveal: (sentence: View) => void;
}

export const SentenceRow = memo(function SentenceRow({
  sentence,
  writtenAt,
  isSpoken,
  isDimmed,
  hasActions,
  onSeek,
  reveal,
}: SentenceRowProps): ReactElement {
  const row = useRef<View>(null);
  useEffect(() => {
    if (isSpoken && row.current) reveal(row.current);
  }, [isSpoken, reveal]);

  const [subject, story] = sentence.sources;
  const text = (
    <Text size="reading" tone={isDimmed ? 'muted' : 'text'}>
      {sentence.text}
    </Text>
  );
  return (
    <View ref={row} collapsable={false}>
      {onSeek ? (
        <Touchable
          label={sentence.text}
          aria-current={isSpoken}
          onPress={() => onSeek(sentence)}
          style={styles.sentence}
        >
          {text}
        </Touchable>
      ) : (
        <View style={styles.sentence}>{text}</View>
      )}
      {subject && (
        <SentenceActions
          subject={subject}
          story={story}
          writtenAt={writtenAt}
          isOffered={hasActions}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ sentence: { justifyContent: 'center', paddingVertical: 6 } });
