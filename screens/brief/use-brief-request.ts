import { useIsMutating, useMutation, useMutationState } from '@tanstack/react-query';

import { briefId } from '@/domain/briefs/timing';
import { localDateOf } from '@/domain/local-time';
import { useProfile } from '@/hooks/use-profile';
import { useRecordLayer } from '@/hooks/use-records';
import { useOnline, useRuntime } from '@/hooks/use-runtime';
import { useErrorToast } from '@/hooks/use-text';
import { isSpoken } from '@/lib/briefs/save-audio';
import { confirmByTouch } from '@/lib/haptics';
import type { Brief } from '@/types/brief';

import { usePlayer } from './PlayerProvider';

const mutationKey = ['brief request'];

interface BriefRequest {
  briefNow: () => void;
  retry: (id: string) => void;
  isBusy: boolean;
  isDisabled: boolean;
}

interface Call {
  send: () => Promise<string>;
  /** The brief that gets a new text, as it stood when the user asked. */
  rewrites?: Pick<Brief, 'id' | 'asOf'>;
}

/** True from "Brief me now" until the new text has arrived. */
export function useIsBriefAwaited(id: string, brief: Brief | undefined): boolean {
  const rewritten = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => (state.variables as Call).rewrites,
  });
  return rewritten.some((old) => old?.id === id && old.asOf === (brief?.asOf ?? null));
}

/** Asks for a brief, has `show` open it at once, and plays it when its voice is ready. */
export function useBriefRequest(show: (id: string) => void): BriefRequest {
  const { api } = useRuntime();
  const records = useRecordLayer();
  const player = usePlayer();
  const { timezone } = useProfile();
  const online = useOnline();
  const isBusy = useIsMutating({ mutationKey }) > 0;
  const { mutate } = useMutation({
    mutationKey,
    async mutationFn({ send }: Call) {
      const id = await send();
      await records.fetch('briefs', id);
      const brief = records.get('briefs', id);
      if (brief && isSpoken(brief)) player.play(brief);
      return id;
    },
    onError: useErrorToast(),
  });

  return {
    isBusy,
    isDisabled: isBusy || !online,
    retry: (id) =>
      mutate({ send: () => api.briefs.retry.mutate({ id }) }, { onSuccess: (made) => show(made) }),
    briefNow() {
      const id = briefId('morning', localDateOf(Date.now(), timezone));
      const { audio, asOf = null } = records.get('briefs', id) ?? {};
      const retell = !audio || !(audio.id in player.store.getState().positions);
      confirmByTouch();
      player.stop();
      mutate({ send: () => api.briefs.now.mutate({ retell }), rewrites: { id, asOf } });
      show(id);
    },
  };
}
