import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { ListControls } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { Spinner } from '@/components/Spinner';
import { space } from '@/constants/theme';
import { useIsReady, useRecords, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import type { Fact } from '@/types/fact';

import { FactRow } from './FactRow';
import { FactSheet } from './FactSheet';
import { groupFacts, type Subject } from './group-facts';

function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  const t = useText();
  const linkedId = useLocalSearchParams<{ fact?: string }>().fact;
  const contacts = useTable('contacts', ({ byId }) => byId);
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<Fact | null>(null);
  const items = useMemo(() => {
    const names = { user: t('facts.you'), removedContact: t('facts.removedContact') };
    return groupFacts(facts, contacts, names, query);
  }, [facts, contacts, query, t]);
  const renderItem = useCallback(
    ({ item }: { item: Subject | Fact }) =>
      'name' in item ? (
        <SectionLabel style={styles.subject}>{item.name}</SectionLabel>
      ) : (
        <FactRow fact={item} highlighted={item.id === linkedId} onEdit={setEditing} />
      ),
    [linkedId],
  );
  const linkedIndex = items.findIndex(({ id }) => id === linkedId);
  return (
    <>
      <ListControls>
        <SearchField label={t('facts.search')} value={query} onChangeText={setQuery} />
      </ListControls>
      {items.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('facts.noMatch.title')}
          message={t('facts.noMatch.message')}
        />
      ) : (
        <List
          data={items}
          renderItem={renderItem}
          keyExtractor={({ id }) => id}
          getItemType={(item) => ('name' in item ? 'subject' : 'fact')}
          initialScrollIndex={linkedIndex > 1 ? linkedIndex - 1 : undefined}
        />
      )}
      {editing && <FactSheet fact={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

export function IdentityScreen(): ReactElement {
  const t = useText();
  const facts = useRecords('facts');
  const isReady = useIsReady('facts');
  return (
    <Screen scroll={false} header={<PageHeader title={t('facts.title')} />}>
      {facts.length > 0 ? (
        <FactList facts={facts} />
      ) : isReady ? (
        <EmptyState
          icon="user-check"
          title={t('facts.empty.title')}
          message={t('facts.empty.message')}
        >
          <Button label={t('debrief.new')} onPress={() => router.push('/debrief/new')} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  subject: { paddingTop: space.sm, paddingHorizontal: space.xs },
});
