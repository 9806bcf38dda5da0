import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { indexAt, lastSourced, sentencesOf, type Sentence } from '@/domain/briefs/transcript';
import { useText } from '@/hooks/use-text';
import { isSpoken } from '@/lib/briefs/save-audio';
import type { Brief, BriefSection } from '@/types/brief';

import { clockText } from './brief-text';
import { usePlayer, usePosition } from './PlayerProvider';
import { SentenceRow } from './SentenceRow';

const NONE = -1;
/** A longer section unfolds with the voice, so that the other sections are in view at first. */
const SHOWN_WHOLE = 7;
const SHOWN_AHEAD = 3;

interface SectionCardProps {
  brief: Brief;
  section: BriefSection;
  /** A search result led to this section. */
  isSought: boolean;
  reveal: (part: View) => void;
}

/** Open while it is being spoken or after a tap. With no voice to follow, every section is open. */
export const SectionCard = memo(function SectionCard(props: SectionCardProps): ReactElement {
  const { brief, section, isSought, reveal } = props;
  const card = useRef<View>(null);
  const t = useText();
  const player = usePlayer();
  const isCurrent = usePosition(
    brief,
    (positionMs) =>
      isSpoken(brief) && brief.sections[indexAt(brief.sections, positionMs)] === section,
  );
  const [choice, setChoice] = useState<boolean | null>(isSought || null);
  // A section that was folded while it played opens again when the voice returns to it.
  if (choice === false && !isCurrent && isSpoken(brief)) setChoice(null);
  const isOpen = choice ?? (isCurrent || !isSpoken(brief));
  useEffect(() => {
    if (isSought && card.current) reveal(card.current);
  }, [isSought, reveal]);
  return (
    <View ref={card} collapsable={false}>
      <Card highlighted={isCurrent} style={styles.card}>
        <Row gap="xs">
          <Touchable
            label={`${section.index} ${section.title}`}
            aria-expanded={isOpen}
            onPress={() => setChoice(!isOpen)}
            style={styles.heading}
          >
            <Text size="caption" tone="gold" weight="bold">
              {section.index}
            </Text>
            <Text weight="semibold" style={styles.title}>
              {section.title}
            </Text>
            {isSpoken(brief) && (
              <Text size="caption" tone="muted">
                {clockText(section.startMs)}
              </Text>
            )}
          </Touchable>
          {isSpoken(brief) && (
            <IconButton
              kind="bare"
              icon="rotate-ccw"
              tone={isCurrent ? 'gold' : 'muted'}
              label={t('brief.player.replay', { section: section.title })}
              onPress={() => {
                player.seek(brief, section.startMs);
                player.play(brief);
              }}
            />
          )}
        </Row>
        {isOpen && <Sentences {...props} isCurrent={isCurrent} />}
      </Card>
    </View>
  );
});

function Sentences({
  brief,
  section,
  reveal,
  isSought,
  isCurrent,
}: SectionCardProps & { isCurrent: boolean }): ReactElement {
  const t = useText();
  const player = usePlayer();
  const sentences = useMemo(() => sentencesOf(section), [section]);
  const spoken = usePosition(brief, (positionMs) =>
    isCurrent ? indexAt(section.cues, positionMs) : NONE,
  );
  const [shown, setShown] = useState(sentences.length > SHOWN_WHOLE ? 0 : Infinity);
  const needed = isCurrent && !isSought ? spoken + 1 + SHOWN_AHEAD : Infinity;
  if (shown < needed) setShown(needed);
  // The actions stay until the next record comes up, which leaves time to reach for them.
  const actionable = lastSourced(section, spoken);
  const seek = useCallback(
    ({ startMs }: Sentence) => isSpoken(brief) && player.seek(brief, startMs),
    [brief, player],
  );
  return (
    <Column style={styles.sentences}>
      {sentences.slice(0, shown).map((sentence, index) => (
        <SentenceRow
          key={index}
          sentence={sentence}
          writtenAt={Math.min(brief.asOf ?? Infinity, brief.createdAt)}
          isSpoken={index === spoken}
          isDimmed={isCurrent && index !== spoken}
          hasActions={!isCurrent || index === actionable}
          onSeek={brief.audio ? seek : undefined}
          reveal={reveal}
        />
      ))}
      {shown < sentences.length && (
        <Button
          kind="quiet"
          icon="chevron-down"
          label={t('brief.player.readOn')}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs, paddingLeft: 18, paddingRight: space.sm },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  sentences: { paddingRight: 10, paddingBottom: space.sm },
});
