import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useText } from '@/hooks/use-text';
import type { SpokenBrief } from '@/lib/briefs/save-audio';

import { usePlayer, usePlayerState } from './PlayerProvider';

export function PlayButton({
  brief,
  diameter,
}: {
  brief: SpokenBrief;
  diameter?: number;
}): ReactElement {
  const t = useText();
  const player = usePlayer();
  const isPlaying = usePlayerState((state) => state.isPlaying && state.current?.id === brief.id);
  const action = isPlaying ? 'pause' : 'play';
  return (
    <IconButton
      kind="primary"
      diameter={diameter}
      icon={action}
      label={t(`brief.player.${action}`)}
      onPress={() => player[action](brief)}
    />
  );
}
