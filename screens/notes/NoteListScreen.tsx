import { router } from 'expo-router';
import { nanoid } from 'nanoid/non-secure';
import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { useIsReady, useRecords } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import type { Note, NoteKind } from '@/types/note';

import { NoteRow } from './NoteRow';

const renderNote = ({ item }: { item: Note }): ReactElement => <NoteRow note={item} />;
const keyOf = ({ id }: Note): string => id;

export function MemosScreen(): ReactElement {
  return <NoteList kind="memo" />;
}

export function ScribeScreen(): ReactElement {
  return <NoteList kind="scribe" />;
}

function NoteList({ kind }: { kind: NoteKind }): ReactElement {
  const t = useText();
  const isReady = useIsReady('notes');
  // The list lies under the editor, and must not hold up typing there.
  const all = useDeferredValue(useRecords('notes'));
  const notes = useMemo(
    () => all.filter((note) => note.kind === kind).sort((a, b) => b.updatedAt - a.updatedAt),
    [all, kind],
  );
  const isEmpty = useDeferredValue(isReady) && notes.length === 0;
  const newButton = (
    <Button
      icon="plus"
      label={t(`notes.${kind}.new`)}
      onPress={() => router.push(`/note/${nanoid()}?kind=${kind}`)}
    />
  );

  return (
    <Screen
      scroll={isEmpty}
      header={
        <PageHeader title={t(`notes.${kind}.list`)}>
          <IconButton
            icon="search"
            label={t(`notes.${kind}.search`)}
            onPress={() => router.push(`/search?type=${kind}`)}
          />
        </PageHeader>
      }
      footer={!isEmpty && newButton}
    >
      {isEmpty ? (
        <EmptyState
          icon={kind === 'memo' ? 'edit-3' : 'file-text'}
          title={t(`notes.${kind}.emptyTitle`)}
          message={t(`notes.${kind}.emptyMessage`)}
        >
          {newButton}
        </EmptyState>
      ) : (
        <List
          data={notes}
          renderItem={renderNote}
          keyExtractor={keyOf}
          ListEmptyComponent={Spinner}
        />
      )}
    </Screen>
  );
}
