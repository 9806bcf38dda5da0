import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { splitKeywords } from '@/domain/signals/keywords';
import { useRecordLayer } from '@/hooks/use-records';
import { useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import type { Scenario, Watch } from '@/types/scenario';

const formSchema = z.object({
  keywords: z
    .string()
    .transform(splitKeywords)
    .pipe(z.array(z.string()).min(1, 'scenarios.watch.missing')),
});

interface WatchSheetProps {
  scenario: Scenario;
  sign: string;
  onClose: () => void;
}

export function WatchSheet({ scenario, sign, onClose }: WatchSheetProps): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const lookBack = useMutation(useTrpc().scenarios.lookBack.mutationOptions());
  const isThisSign = (watch: Watch): boolean => watch.sign === sign;
  const current = scenario.watches.find(isThisSign);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      keywords: (current ?? scenario.suggestedWatches.find(isThisSign))?.keywords.join(', ') ?? '',
    },
  });

  function save(...replacement: Watch[]): void {
    const watches = [...scenario.watches.filter((watch) => !isThisSign(watch)), ...replacement];
    records.update('scenarios', scenario.id, { watches });
    // Should this fail, the watch still holds for the items that come in from now on.
    if (replacement.length > 0) lookBack.mutate({ id: scenario.id });
    confirmByTouch();
    onClose();
  }

  const submit = handleSubmit(({ keywords }) => save({ sign, keywords }));
  return (
    <Sheet title={t('scenarios.watch.title')} onClose={onClose}>
      <Text size="reading">{sign}</Text>
      <FormField
        control={control}
        name="keywords"
        label={t('scenarios.watch.keywords')}
        hint={t('scenarios.watch.hint')}
        autoCapitalize="none"
        maxLength={500}
        onSubmitEditing={() => void submit()}
      />
      <Button
        icon={current ? 'check' : 'eye'}
        label={t(current ? 'common.save' : 'scenarios.watch.start')}
        onPress={submit}
      />
      {current && <Button kind="secondary" label={t('scenarios.watch.stop')} onPress={save} />}
    </Sheet>
  );
}
