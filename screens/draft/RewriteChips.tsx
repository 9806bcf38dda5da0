import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/Layout';
import { useRecordLayer } from '@/hooks/use-records';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useErrorToast, useText } from '@/hooks/use-text';
import { useUndoToast } from '@/hooks/use-undo-toast';
import { rewriteStyles, type Draft } from '@/types/draft';

export function RewriteChips({ draft: { id } }: { draft: Draft }): ReactElement {
  const t = useText();
  const online = useOnline();
  const records = useRecordLayer();
  const offerUndo = useUndoToast();
  const onError = useErrorToast();
  const rewrite = useMutation(useTrpc().drafts.rewrite.mutationOptions());

  function onSuccess(body: string): void {
    const before = records.get('drafts', id)?.body;
    records.update('drafts', id, { body });
    offerUndo(t('drafts.rewrite.done'), () => records.update('drafts', id, { body: before }));
  }

  return (
    <ChipRow>
      {rewriteStyles.map((style) => (
        <Chip
          key={style}
          label={t(`drafts.rewrite.${style}`)}
          busy={rewrite.isPending && rewrite.variables.style === style}
          disabled={!online || rewrite.isPending}
          onPress={() => rewrite.mutate({ id, style }, { onSuccess, onError })}
        />
      ))}
    </ChipRow>
  );
}
