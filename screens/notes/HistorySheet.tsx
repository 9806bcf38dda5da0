import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { noteText } from '@/domain/notes/plain-text';
import { WORD } from '@/domain/search/terms';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import type { NoteKind, NoteVersion } from '@/types/note';

import { SafeDocument } from './SafeDocument';

interface HistorySheetProps {
  kind: NoteKind;
  versions: NoteVersion[];
  onRestore: (version: NoteVersion) => void;
  onClose: () => void;
}

export function HistorySheet({
  kind,
  versions,
  onRestore,
  onClose,
}: HistorySheetProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const { height } = useWindowDimensions();
  const [chosen, setChosen] = useState<NoteVersion | null>(null);

  const timeOf = ({ savedAt }: NoteVersion): string =>
    `${format.day(savedAt, now)}, ${format.time(savedAt)}`;
  const detailOf = ({ body, fromConflict }: NoteVersion): string =>
    t(fromConflict ? 'notes.history.conflictWords' : 'notes.history.words', {
      count: noteText({ kind, body }).match(WORD)?.length ?? 0,
    });

  return (
    <Sheet title={chosen ? timeOf(chosen) : t('notes.history.title')} onClose={onClose}>
      {chosen ? (
        <>
          <Card style={{ height: height * 0.45 }}>
            {kind === 'scribe' ? (
              <SafeDocument readOnly label={t('notes.history.preview')} html={chosen.body} />
            ) : (
              <ScrollView nestedScrollEnabled tabIndex={0}>
                <Text selectable size="reading">
                  {chosen.body}
                </Text>
              </ScrollView>
            )}
          </Card>
          <Button
            icon="rotate-ccw"
            label={t('notes.history.restore')}
            onPress={() => onRestore(chosen)}
          />
          <Button kind="secondary" label={t('notes.history.all')} onPress={() => setChosen(null)} />
        </>
      ) : (
        <RowGroup>
          {versions.map((version, place) => (
            <LinkRow
              key={place}
              icon={version.fromConflict ? 'git-merge' : 'clock'}
              title={timeOf(version)}
              detail={detailOf(version)}
              onPress={() => setChosen(version)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
