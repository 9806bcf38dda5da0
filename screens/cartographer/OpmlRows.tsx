import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow, RowGroup } from '@/components/ListRows';
import { useOnline, useServices, useTrpc } from '@/hooks/use-runtime';
import { useErrorToast, useText } from '@/hooks/use-text';

export function OpmlRows({ canExport }: { canExport: boolean }): ReactElement {
  const t = useText();
  const online = useOnline();
  const { files } = useServices();
  const write = useMutation(
    useTrpc().feeds.writeOpml.mutationOptions({
      onSuccess: (text) =>
        files.share({ name: 'dayward-feeds.opml', mimeType: 'text/x-opml', text }),
      onError: useErrorToast(),
    }),
  );
  return (
    <RowGroup label={t('feeds.opml.label')}>
      <LinkRow
        icon="download"
        title={t('feeds.opml.import')}
        onPress={() => router.push('/feed-import')}
      />
      {canExport && (
        <LinkRow
          icon="share"
          title={t('feeds.opml.export')}
          disabled={!online || write.isPending}
          onPress={write.mutate}
        />
      )}
    </RowGroup>
  );
}
