import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { size } from '@/constants/theme';
import { DAY } from '@/constants/time';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { showToast } from '@/lib/toast';
import { noteLimits, type Note, type NoteVersion } from '@/types/note';

import { HistorySheet } from './HistorySheet';

interface NoteStatusProps {
  note: Note | undefined;
  overlong: string | null;
  onRestore: (version: NoteVersion) => void;
}

/** When the note was saved, the way to its history, and anything that the user should know. */
export function NoteStatus({ note, overlong, onRestore }: NoteStatusProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const [history, setHistory] = useState<'unseen' | 'open' | 'seen'>('unseen');

  if (overlong !== null)
    return (
      <Notice tone="danger">
        {t('notes.tooLong', {
          length: format.number(overlong.length),
          limit: format.number(noteLimits.bodyCharacters),
        })}
      </Notice>
    );

  const versions = note?.versions.filter(({ body }) => body !== note.body) ?? [];
  const hasFreshConflict = versions.some(
    ({ fromConflict, savedAt }) => fromConflict && (note?.updatedAt ?? 0) - savedAt < DAY,
  );

  function restore(version: NoteVersion): void {
    onRestore(version);
    setHistory('seen');
    showToast({ message: t('notes.history.restored') });
  }

  return (
    <Column>
      <Row style={styles.line}>
        <Text size="caption" tone="muted" style={styles.saved}>
          {note
            ? t('notes.saved', { when: format.ago(note.updatedAt, now) })
            : t('notes.savesItself')}
        </Text>
        {versions.length > 0 && (
          <Chip
            icon="rotate-ccw"
            label={t('notes.history.open', { count: versions.length })}
            onPress={() => setHistory('open')}
          />
        )}
      </Row>
      {hasFreshConflict && history === 'unseen' && (
        <Notice tone="gold" icon="git-merge">
          {t('notes.history.conflict')}
        </Notice>
      )}
      {note && history === 'open' && (
        <HistorySheet
          kind={note.kind}
          versions={versions}
          onRestore={restore}
          onClose={() => setHistory('seen')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ line: { minHeight: size.touch }, saved: { flex: 1 } });
