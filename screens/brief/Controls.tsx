import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { SECOND } from '@/constants/time';
import { nextSpeed } from '@/domain/briefs/speed';
import { indexAt, subjectAt } from '@/domain/briefs/transcript';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import type { SpokenBrief } from '@/lib/briefs/save-audio';

import { askHref } from './ask-href';
import { PlayButton } from './PlayButton';
import { usePlayer, usePlayerState, usePosition } from './PlayerProvider';

/** Later in a section than this, "previous" goes to its own start first. */
const RESTART_AFTER_MS = 3 * SECOND;

function SpeedChip(): ReactElement {
  const t = useText();
  const player = usePlayer();
  const speed = usePlayerState((state) => state.speed);
  const [, decimals = ''] = String(speed).split('.');
  const label = `${useFormat().number(speed, decimals.length)}x`;
  return (
    <Chip
      emphasis
      label={label}
      spokenLabel={t('brief.player.speed', { speed: label })}
      onPress={() => player.setSpeed(nextSpeed(speed))}
    />
  );
}

export function Controls({ brief }: { brief: SpokenBrief }): ReactElement {
  const t = useText();
  const player = usePlayer();
  const { sections } = brief;
  const next = usePosition(brief, (positionMs) => sections[indexAt(sections, positionMs) + 1]);

  function goBack(): void {
    const section = sections[indexAt(sections, player.positionOf(brief) - RESTART_AFTER_MS)];
    player.seek(brief, section?.startMs ?? 0);
  }

  function ask(): void {
    player.pause();
    const subject = subjectAt(sections, player.positionOf(brief));
    router.push(askHref(subject ?? { collection: 'briefs', id: brief.id }));
  }

  return (
    <Row gap="xs" style={styles.controls}>
      <View style={styles.side}>
        <SpeedChip />
      </View>
      <IconButton
        icon="skip-back"
        tone="text"
        label={t('brief.player.previous')}
        onPress={goBack}
      />
      <PlayButton brief={brief} diameter={68} />
      <IconButton
        icon="skip-forward"
        tone="text"
        label={t('brief.player.next')}
        disabled={!next}
        onPress={() => next && player.seek(brief, next.startMs)}
      />
      <View style={styles.end}>
        <IconButton icon="message-circle" label={t('brief.player.ask')} onPress={ask} />
      </View>
    </Row>
  );
}

const SIDE_WIDTH = 68;

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between' },
  side: { minWidth: SIDE_WIDTH },
  end: { width: SIDE_WIDTH, flexShrink: 1, alignItems: 'flex-end' },
});
