import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { Sheet } from '@/components/Sheet';
import { sharedText } from '@/domain/notes/plain-text';
import { useRemoveWithUndo } from '@/hooks/use-remove-with-undo';
import { useServices } from '@/hooks/use-runtime';
import { useErrorToast, useText } from '@/hooks/use-text';
import { goBack } from '@/lib/navigation';
import type { Note } from '@/types/note';

export function NoteMenu({ note }: { note: Note }): ReactElement {
  const t = useText();
  const { files } = useServices();
  const showError = useErrorToast();
  const removeWithUndo = useRemoveWithUndo('notes');
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  function share(): void {
    close();
    files.shareText(sharedText(note)).catch(showError);
  }

  function remove(): void {
    close();
    goBack();
    removeWithUndo(note.id, t(`notes.${note.kind}.deleted`));
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('notes.actions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t(`notes.${note.kind}.one`)} onClose={close}>
          <RowGroup>
            <LinkRow icon="share" title={t('notes.share')} onPress={share} />
            <LinkRow icon="trash-2" tone="danger" title={t('common.delete')} onPress={remove} />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
