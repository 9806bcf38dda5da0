import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PageHeader } from '@/components/Headers';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Input } from '@/components/TextField';
import { space, typeScale, weights } from '@/constants/theme';
import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { useTextGrowth } from '@/hooks/use-text-growth';
import { NoteWriter } from '@/lib/notes/note-writer';
import { noteLimits, type Note, type NoteKind } from '@/types/note';

import { MemoBody } from './MemoBody';
import { NoteMenu } from './NoteMenu';
import { NoteStatus } from './NoteStatus';
import { ScribeBody } from './ScribeBody';
import { useFoundWord } from './use-found-word';

const SHORT_TITLE = 20;

interface NoteEditorProps {
  id: string;
  kind: NoteKind;
  /** Undefined until something is typed into a new note. */
  note: Note | undefined;
  find: string | undefined;
}

export function NoteEditor({ id, kind, note, find }: NoteEditorProps): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const [writer] = useState(() => new NoteWriter(records, id, kind));
  useEffect(() => void writer.load(), [writer]);
  const { isLoaded, overlong } = useStore(writer.store);
  const [isNew] = useState(!note);
  const found = useFoundWord(note, find);
  const title = note?.title ?? '';
  const body = overlong ?? note?.body ?? '';

  return (
    <Screen
      scroll={false}
      header={
        <PageHeader title={t(`notes.${kind}.one`)} leave="close">
          {note && <NoteMenu note={{ ...note, body }} />}
        </PageHeader>
      }
    >
      <Column grow gap="xs" style={styles.page}>
        <Input
          label={t('notes.title')}
          placeholder={t('notes.title')}
          autoFocus={isNew && kind === 'scribe'}
          maxLength={noteLimits.titleCharacters}
          maxFontSizeMultiplier={useTextGrowth()}
          value={title}
          onChangeText={(typed) => writer.setTitle(typed)}
          style={[styles.title, title.length > SHORT_TITLE && styles.longTitle]}
        />
        <NoteStatus
          note={note}
          overlong={overlong}
          onRestore={(version) => writer.restore(version)}
        />
        {isLoaded &&
          (kind === 'memo' ? (
            <MemoBody body={body} writer={writer} found={found} autoFocus={isNew} />
          ) : (
            <ScribeBody
              body={body}
              reveal={found?.word}
              onChange={(html) => writer.setBody(html)}
            />
          ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.md, paddingBottom: space.sm },
  title: { fontSize: typeScale.heading.fontSize, fontWeight: weights.bold },
  longTitle: { fontSize: typeScale.reading.fontSize },
});
