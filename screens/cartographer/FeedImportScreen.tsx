import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { Divider, ListControls } from '@/components/Layout';
import { List } from '@/components/List';
import { ChoiceRow } from '@/components/ListRows';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { limits } from '@/constants/limits';
import { foldText } from '@/domain/fold-text';
import { useOnline } from '@/hooks/use-runtime';
import { useErrorText, useText } from '@/hooks/use-text';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import type { ListedFeed } from '@/types/feed';

import { useFeeds } from './use-feeds';
import { useAddListedFeeds, useReadOpml } from './use-opml-import';

export function FeedImportScreen(): ReactElement {
  const t = useText();
  const online = useOnline();
  const read = useReadOpml();
  const header = <PageHeader leave="close" title={t('feeds.opml.title')} />;
  if (read.data) return <FeedChoice header={header} listed={read.data} />;
  return (
    <Screen
      header={header}
      offlineDetail={t('feeds.offline')}
      footer={
        <>
          <ErrorNotice error={read.error} />
          <Button
            label={t('feeds.opml.choose')}
            busy={read.isPending}
            disabled={!online}
            onPress={read.mutate}
          />
        </>
      }
    >
      <EmptyState icon="download" title={t('feeds.opml.intro')} message={t('feeds.opml.how')} />
    </Screen>
  );
}

function FeedChoice({
  header,
  listed,
}: {
  header: ReactElement;
  listed: ListedFeed[];
}): ReactElement {
  const t = useText();
  const errorText = useErrorText();
  const online = useOnline();
  const feeds = useFeeds();
  const add = useAddListedFeeds();
  const room = limits.feeds - feeds.length;
  const [query, setQuery] = useState('');
  const [watched, setWatched] = useState(() => feeds.map(({ url }) => url));
  const [chosen, setChosen] = useState(() => {
    const unwatched = listed.filter(({ url }) => !watched.includes(url));
    return unwatched.length <= room ? unwatched : [];
  });

  function finish(failures: Map<string, unknown>): void {
    const added = chosen.map(({ url }) => url).filter((url) => !failures.has(url));
    if (added.length > 0) showToast({ message: t('feeds.opml.added', { count: added.length }) });
    if (failures.size === 0) return goBack();
    setWatched([...watched, ...added]);
    setChosen([]);
  }

  function drawRow({ item }: { item: ListedFeed }): ReactElement {
    const isWatched = watched.includes(item.url);
    const isChosen = chosen.includes(item);
    const failure = add.data?.get(item.url);
    const detail = isWatched
      ? t('feeds.opml.watched')
      : item.url.replace(/^\w+:\/\/(www\.)?([^/]*).*/, '$2');
    return (
      <ChoiceRow
        role="checkbox"
        title={item.title}
        detail={failure ? errorText(failure) : detail}
        tone={failure ? 'danger' : 'text'}
        checked={isWatched || isChosen}
        disabled={isWatched || add.isPending || (!isChosen && chosen.length >= room)}
        onChange={(checked) =>
          setChosen(checked ? [...chosen, item] : chosen.filter((other) => other !== item))
        }
      />
    );
  }

  const footer = (
    <>
      {Boolean(add.data?.size) && (
        <Notice tone="danger">{t('feeds.opml.failed', { count: add.data?.size ?? 0 })}</Notice>
      )}
      <Button
        label={chosen.length > 0 ? t('feeds.opml.add', { count: chosen.length }) : t('common.add')}
        busy={add.isPending}
        disabled={!online || chosen.length === 0}
        onPress={() => add.mutate(chosen, { onSuccess: finish })}
      />
    </>
  );
  return (
    <Screen scroll={false} header={header} footer={footer} offlineDetail={t('feeds.offline')}>
      <ListControls>
        <SearchField
          label={t('feeds.opml.search', { count: listed.length })}
          value={query}
          onChangeText={setQuery}
        />
        <Notice>
          {room > 0
            ? t('feeds.opml.room', { count: room })
            : t('feeds.errors.limit', { most: limits.feeds })}
        </Notice>
      </ListControls>
      <List
        data={listed.filter(({ title, url }) =>
          foldText(`${title} ${url}`).includes(foldText(query.trim())),
        )}
        keyExtractor={({ url }) => url}
        renderItem={drawRow}
        ItemSeparatorComponent={Divider}
      />
    </Screen>
  );
}
