import { useMutation } from '@tanstack/react-query';
import type { inferRouterOutputs } from '@trpc/server';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';

import { limits, MEGABYTE } from '@/constants/limits';
import { AppError } from '@/domain/app-error';
import { useRuntime } from '@/hooks/use-runtime';
import { useErrorToast, useText } from '@/hooks/use-text';
import type { AppRouter } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import type { Card } from '@/types/contact';

export type ImportPreview = inferRouterOutputs<AppRouter>['contacts']['previewImport'] & {
  fileName: string;
};

interface ContactImport {
  preview: ImportPreview | undefined;
  /** How many contacts the import would add or complete. */
  count: number;
  isReading: boolean;
  /** From 0 to 1 while contacts are written. */
  progress: number | null;
  error: unknown;
  chooseFile: () => void;
  start: () => void;
}

export function useContactImport(): ContactImport {
  const t = useText();
  const errorToast = useErrorToast();
  const { api, services } = useRuntime();
  const [progress, setProgress] = useState(0);

  const read = useMutation({
    async mutationFn({ name, size = 0, uri }: DocumentPickerAsset): Promise<ImportPreview> {
      if (size > limits.contactFileBytes)
        throw new AppError('arbiter.import.errors.tooLarge', {
          megabytes: limits.contactFileBytes / MEGABYTE,
        });
      const base64 = await services.files.readBase64(uri);
      return { ...(await api.contacts.previewImport.mutate({ base64 })), fileName: name };
    },
  });
  const write = useMutation({
    async mutationFn(cards: Card[]) {
      setProgress(0);
      for await (const fraction of await api.contacts.import.mutate({ cards }))
        setProgress(fraction);
      showToast({ message: t('arbiter.import.done', { count: cards.length }) });
    },
  });

  async function chooseFile(): Promise<void> {
    // Any type: phones and mail apps label vCard and CSV files in many ways.
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return;
    write.reset();
    read.mutate(file);
  }

  const { added = [], completed = [] } = read.data ?? {};
  return {
    preview: read.data,
    count: added.length + completed.length,
    isReading: read.isPending,
    progress: write.isPending ? progress : null,
    error: read.error ?? write.error,
    chooseFile: () => void chooseFile().catch(errorToast),
    start: () => write.mutate([...added, ...completed], { onSuccess: goBack }),
  };
}
