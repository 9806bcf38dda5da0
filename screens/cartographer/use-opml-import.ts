import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';

import { AppError } from '@/domain/app-error';
import { checkAttachmentSize } from '@/domain/chat/attachments';
import { useRuntime } from '@/hooks/use-runtime';
import type { ListedFeed } from '@/types/feed';

/** Lets the user pick an OPML file, and gives each of its feeds once. Null when they cancel. */
export function useReadOpml(): UseMutationResult<ListedFeed[] | null, Error, void> {
  const { api, services } = useRuntime();
  return useMutation({
    async mutationFn() {
      // Phones know no type for OPML, so any file may be picked.
      const file = (await getDocumentAsync()).assets?.[0];
      if (!file) return null;
      checkAttachmentSize(file.name, file.size ?? 0);
      const base64 = await services.files.readBase64(file.uri);
      const listed = await api.feeds.readOpml.mutate({ base64 });
      if (listed.length === 0) throw new AppError('feeds.errors.emptyOpml');
      return [...new Map(listed.map((feed) => [feed.url, feed])).values()];
    },
  });
}

/** Adds feeds side by side. Gives, by address, the failure of each that could not be added. */
export function useAddListedFeeds(): UseMutationResult<Map<string, unknown>, Error, ListedFeed[]> {
  const { api } = useRuntime();
  return useMutation({
    async mutationFn(feeds: ListedFeed[]) {
      const failures = new Map<string, unknown>();
      await Promise.all(
        feeds.map((feed) =>
          api.feeds.add
            .mutate({ ...feed, sourceType: 'rss', keywords: [] })
            .catch((error: unknown) => failures.set(feed.url, error)),
        ),
      );
      return failures;
    },
  });
}
