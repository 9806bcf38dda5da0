import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { indexAt } from '@/domain/briefs/transcript';
import { useText } from '@/hooks/use-text';
import type { SpokenBrief } from '@/lib/briefs/save-audio';

import { clockText } from './brief-text';
import { openBrief } from './open-brief';
import { PlayButton } from './PlayButton';
import { usePlayer, usePlayerState, usePosition } from './PlayerProvider';

export function MiniPlayer(): ReactElement | null {
  const t = useText();
  const player = usePlayer();
  const brief = usePlayerState(({ current }) => current);
  if (!brief) return null;
  const title = t(`brief.title.${brief.type}`);
  return (
    <Row role="group" aria-label={t('brief.player.mini')} style={styles.bar}>
      <PlayButton brief={brief} />
      <Touchable
        label={`${title}, ${t('brief.player.open')}`}
        onPress={() => openBrief(brief.id)}
        style={styles.text}
      >
        <Text weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Whereabouts brief={brief} />
      </Touchable>
      <IconButton
        kind="bare"
        icon="x"
        tone="muted"
        label={t('brief.player.stop')}
        onPress={() => player.stop()}
      />
    </Row>
  );
}

function Whereabouts({ brief }: { brief: SpokenBrief }): ReactElement {
  const { sections, durationMs } = brief;
  const text = usePosition(brief, (positionMs) => {
    const section = sections[indexAt(sections, positionMs)];
    return `${section?.title} · ${clockText(positionMs)} / ${clockText(durationMs)}`;
  });
  return (
    <Text size="caption" tone="muted" numberOfLines={1}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.goldEdge,
    backgroundColor: colors.card,
    boxShadow: `0 4px 20px ${colors.ground}`,
  },
  text: { flex: 1, justifyContent: 'center', paddingLeft: space.xs },
});
