import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useRecordLayer, useRecords } from '@/hooks/use-records';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import type { TextKey } from '@/locales';
import type { Feed } from '@/types/feed';
import type { RecordPatch } from '@/types/records';

/** In the order in which they were added. */
export function useFeeds(): Feed[] {
  const feeds = useRecords('feeds');
  return useMemo(() => [...feeds].sort((a, b) => a.createdAt - b.createdAt), [feeds]);
}

/** Edits a feed and has it synced at once. Offline, or if that fails, the timed sync catches up. */
export function useEditFeed(id: string): (patch: RecordPatch<'feeds'>) => void {
  const records = useRecordLayer();
  const online = useOnline();
  const { mutate: sync } = useMutation(useTrpc().feeds.sync.mutationOptions());
  return (patch) => {
    records.update('feeds', id, patch);
    if (online && (patch.keywords || patch.paused === false)) sync({ id });
  };
}

/** A feed's last sync, or why it failed, in plain words. */
export function useFeedStatus(feed: Feed): { text: string; tone: 'muted' | 'danger' } {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  if (feed.paused) return { text: t('feeds.status.paused'), tone: 'muted' };
  if (feed.error) return { text: t(feed.error as TextKey, feed.errorParams), tone: 'danger' };
  if (feed.lastSyncAt === null) return { text: t('feeds.status.waiting'), tone: 'muted' };
  return {
    text: t('feeds.status.synced', { ago: format.ago(feed.lastSyncAt, now) }),
    tone: 'muted',
  };
}
