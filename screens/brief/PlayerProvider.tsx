import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useTable } from '@/hooks/use-records';
import { useAccount, useRuntime } from '@/hooks/use-runtime';
import { latestBrief } from '@/domain/briefs/status';
import { Player, type PlayerState } from '@/lib/briefs/player';
import { saveLatestBrief } from '@/lib/briefs/save-audio';
import type { Brief } from '@/types/brief';

export const [PlayerProvider, usePlayer] = createContextHook((): Player => {
  const runtime = useRuntime();
  const account = useAccount();
  const player = useMemo(() => new Player(runtime, account), [runtime, account]);
  useEffect(() => player.attach(), [player]);

  const connected = useStore(account.records.store, (records) => records.connected);
  const latestAudioId = useTable('briefs', ({ all }) => latestBrief(all)?.audio?.id);
  useEffect(() => {
    if (connected && latestAudioId) saveLatestBrief(runtime, account).catch(runtime.reportCrash);
  }, [runtime, account, connected, latestAudioId]);
  return player;
});

export function usePlayerState<Value>(select: (state: PlayerState) => Value): Value {
  return useStore(usePlayer().store, select);
}

/** Redraws only when what `select` makes of the brief's position changes. */
export function usePosition<Value>({ audio }: Brief, select: (positionMs: number) => Value): Value {
  return usePlayerState(({ positions }) => select(positions[audio?.id ?? ''] ?? 0));
}
