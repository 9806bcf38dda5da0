import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow, Column } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import type { Feed } from '@/types/feed';

import { useEditFeed, useFeedStatus } from './use-feeds';

export function StatusCard({ feed }: { feed: Feed }): ReactElement {
  const t = useText();
  const online = useOnline();
  const { id, paused } = feed;
  const edit = useEditFeed(id);
  const status = useFeedStatus(feed);
  const sync = useMutation(useTrpc().feeds.sync.mutationOptions());
  return (
    <Card>
      <Column>
        <Text selectable weight="semibold" numberOfLines={2}>
          {feed.url ?? t('feeds.currentEvents')}
        </Text>
        <Text role="status" size="caption" tone={status.tone}>
          {status.text}
        </Text>
      </Column>
      <ErrorNotice error={sync.error} />
      <ChipRow>
        {!paused && (
          <Chip
            emphasis
            icon="refresh-cw"
            label={t('feeds.syncNow')}
            busy={sync.isPending}
            disabled={!online}
            onPress={() => sync.mutate({ id })}
          />
        )}
        <Chip
          emphasis={paused}
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'feeds.form.resume' : 'feeds.form.pause')}
          onPress={() => edit({ paused: !paused })}
        />
      </ChipRow>
    </Card>
  );
}
