import { memo, useMemo, type ReactElement } from 'react';

import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { noteOutline } from '@/domain/notes/plain-text';
import { excerpt } from '@/domain/search/snippet';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useIsUnsent } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Note } from '@/types/note';

const PREVIEWED_CHARACTERS = 2_000;

export const NoteRow = memo(function NoteRow({ note }: { note: Note }): ReactElement {
  const t = useText();
  const edited = useFormat().ago(note.updatedAt, useNow());
  const isUnsent = useIsUnsent('notes', note.id);
  const outline = useMemo(
    () => noteOutline({ ...note, body: note.body.slice(0, PREVIEWED_CHARACTERS) }),
    [note],
  );
  const title = outline.title || t('notes.untitled');
  const status = isUnsent ? `${edited} · ${t('common.notSynced')}` : edited;

  return (
    <TouchableCard
      label={`${title}, ${status}`}
      onPress={() => openRecord({ collection: 'notes', id: note.id })}
    >
      <Column gap="xs">
        <Text size="reading" weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        {outline.text !== '' && (
          <Text tone="muted" numberOfLines={2}>
            {excerpt(outline.text, 0)}
          </Text>
        )}
      </Column>
      <Row gap="xs">
        <Icon name={isUnsent ? 'upload-cloud' : 'clock'} size={13} tone="muted" />
        <Text size="caption" tone="muted">
          {status}
        </Text>
      </Row>
    </TouchableCard>
  );
});
