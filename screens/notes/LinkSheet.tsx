import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { urlField } from '@/components/field-kinds';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useText } from '@/hooks/use-text';

const linkForm = z.object({
  url: z
    .string()
    .trim()
    .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(z.httpUrl({ error: 'errors.dial.badAddress', normalize: true })),
});

interface LinkSheetProps {
  onLink: (url: string) => void;
  onClose: () => void;
}

export function LinkSheet({ onLink, onClose }: LinkSheetProps): ReactElement {
  const t = useText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(linkForm),
    defaultValues: { url: '' },
  });
  const submit = (): void => void handleSubmit(({ url }) => onLink(url))();
  return (
    <Sheet title={t('notes.link.add')} onClose={onClose}>
      <FormField
        autoFocus
        control={control}
        name="url"
        label={t('notes.link.address')}
        placeholder="example.com"
        {...urlField}
        onSubmitEditing={submit}
      />
      <Button label={t('common.add')} onPress={submit} />
    </Sheet>
  );
}
