import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/MissingScreen';
import { useFetchedRecord, useTable } from '@/hooks/use-records';
import { noteSchema } from '@/types/note';

import { NoteEditor } from './NoteEditor';

/** With `kind`, the note is a new one. With `find`, it opens where that search matched. */
export function NoteScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; kind?: string; find?: string }>();
  const { record, isLoading } = useFetchedRecord('notes', params.id);
  const isLoaded = useTable('notes', (table) => table.isLoaded);
  const kind = record?.kind ?? noteSchema.shape.kind.safeParse(params.kind).data;
  if (!kind || !isLoaded) return <MissingScreen isLoading={isLoading} />;
  return <NoteEditor key={params.id} id={params.id} kind={kind} note={record} find={params.find} />;
}
