import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { SearchHit } from '@/domain/search/hit';
import { resultTypes, type ResultType } from '@/domain/search/sources';
import { useRecordLayer } from '@/hooks/use-records';
import { useOnline, useRuntime } from '@/hooks/use-runtime';
import { beyondDevice } from '@/lib/search/merge-results';

const TYPING_PAUSE_MS = 250;

interface ServerHits {
  hits: SearchHit[] | undefined;
  isPending: boolean;
  hasFailed: boolean;
  retry: () => void;
}

/** What only the server holds for `text`, asked for once typing pauses. Null asks nothing. */
export function useServerHits(text: string | null, type: ResultType | null): ServerHits {
  const { api, queries } = useRuntime();
  const { store } = useRecordLayer();
  const isWanted = useOnline() && text !== null;
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);

  const queryKey = useMemo(() => ['search', text, type], [text, type]);
  const { data, isPending, isError, refetch } = useQuery({
    queryKey,
    async queryFn() {
      const collections = type ? [resultTypes[type]] : undefined;
      const hits = await api.search.find.query({ text: text ?? '', collections });
      return beyondDevice(hits, store.getState());
    },
    enabled: isWanted && settled === text,
    gcTime: 0,
    placeholderData: (hits, before) => (before?.queryKey[1] === text ? hits : undefined),
  });

  // A hit that was opened is the device's from then on, so it does not return once it is deleted.
  useEffect(
    () =>
      store.subscribe((state) => {
        queries.setQueryData<SearchHit[]>(queryKey, (hits) => hits && beyondDevice(hits, state));
      }),
    [store, queries, queryKey],
  );

  return {
    hits: isWanted && data?.length ? data : undefined,
    isPending: isWanted && isPending,
    hasFailed: isWanted && isError,
    retry: () => void refetch(),
  };
}
