import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { Column, ListControls, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Spinner } from '@/components/Spinner';
import { parseQuery, queryLimits } from '@/domain/search/query';
import { resultTypes, type ResultType } from '@/domain/search/sources';
import { useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { groupResults } from '@/lib/search/merge-results';

import { ResultList } from './ResultList';
import { useDeviceMatches } from './use-device-matches';
import { useServerHits } from './use-server-hits';

/** `?type=` opens it on one type of result. */
export function SearchScreen(): ReactElement {
  const t = useText();
  const { locale } = useProfile();
  const params = useLocalSearchParams<{ type?: ResultType }>();
  const [type, setType] = useState(params.type && params.type in resultTypes ? params.type : null);
  const [text, setText] = useState('');
  const sought = text.trim();
  const query = useMemo(() => parseQuery(sought, locale), [sought, locale]);
  const hasWords = query.words.length > 0;

  const device = useDeviceMatches(query);
  const server = useServerHits(hasWords ? sought.slice(0, queryLimits.characters) : null, type);
  const groups = useMemo(
    () =>
      groupResults(
        [...device.matches, ...(server.hits ?? [])].filter((one) => !type || one.type === type),
      ),
    [device.matches, server.hits, type],
  );
  const isSearching = server.isPending || !device.isComplete || device.query !== query;

  function results(): ReactElement {
    if (!hasWords)
      return (
        <Hint
          title={t('search.start.title')}
          message={t(sought ? 'search.start.noWords' : 'search.start.message')}
        />
      );
    if (groups.length > 0)
      return (
        <ResultList
          groups={groups}
          query={device.query}
          isNarrowed={type !== null}
          onNarrow={setType}
        />
      );
    if (isSearching) return <Spinner />;
    return <Hint title={t('search.none.title')} message={t('search.none.message')} />;
  }

  return (
    <Screen
      scroll={false}
      header={<PageHeader title={t('search.title')} />}
      offlineDetail={t('search.offline')}
    >
      <ListControls>
        <SearchField autoFocus label={t('search.field')} value={text} onChangeText={setText} />
        {type && (
          <ChoiceChips
            label={t('search.scope')}
            options={[
              { value: null, label: t('search.everything') },
              { value: type, label: t(`search.types.${type}`) },
            ]}
            value={type}
            onChange={setType}
          />
        )}
        {query.isCut && <Notice>{t('search.cut')}</Notice>}
        {server.hasFailed && (
          <Row>
            <Column grow>
              <Notice icon="cloud-off">{t('search.failed')}</Notice>
            </Column>
            <Chip label={t('common.retry')} onPress={server.retry} />
          </Row>
        )}
      </ListControls>
      {results()}
    </Screen>
  );
}

/** It scrolls, since the keyboard leaves it little room. */
function Hint({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.hint}>
      <EmptyState icon="search" title={title} message={message} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1 },
});
