import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { DictationButton, DictationHint } from '@/components/DictationButton';
import { Row } from '@/components/Layout';
import { Input } from '@/components/TextField';
import type { Span } from '@/domain/search/snippet';
import { useText } from '@/hooks/use-text';
import type { NoteWriter } from '@/lib/notes/note-writer';

import { FoundPassage } from './FoundPassage';

interface MemoBodyProps {
  body: string;
  writer: NoteWriter;
  found: Span | null;
  autoFocus: boolean;
}

export function MemoBody({ body, writer, found, autoFocus }: MemoBodyProps): ReactElement {
  const t = useText();
  const input = useRef<TextInput>(null);
  const [isReading, setIsReading] = useState(found !== null);
  const [selection, setSelection] = useState(found && { start: found.end, end: found.end });
  // A text field scrolls to its caret when it takes the focus.
  useEffect(() => {
    if (found && !isReading) input.current?.focus();
  }, [found, isReading]);

  if (found && isReading)
    return <FoundPassage text={body} found={found} onEdit={() => setIsReading(false)} />;
  return (
    <>
      <Input
        ref={input}
        multiline
        label={t('notes.text')}
        placeholder={t('notes.memo.placeholder')}
        autoFocus={autoFocus}
        value={body}
        selection={selection ?? undefined}
        onFocus={() => setSelection(null)}
        onChangeText={(text) => writer.setBody(text)}
        style={styles.body}
      />
      <DictationHint />
      <Row style={styles.tools}>
        <DictationButton onText={(phrase) => writer.append(phrase)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingTop: 0 },
  tools: { justifyContent: 'flex-end' },
});
