import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { nanoid } from 'nanoid/non-secure';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { PageHeader } from '@/components/Headers';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { sourceHref } from '@/lib/links';
import type { TextKey } from '@/locales';
import { horizonSchema, scenarioQuestionSchema } from '@/types/scenario';

import { FactorFields } from './FactorFields';

const formSchema = scenarioQuestionSchema.extend({
  factors: z
    .array(z.string())
    .transform((factors) => factors.filter((factor) => factor.trim()))
    .pipe(scenarioQuestionSchema.shape.factors),
});

export function NewScenarioScreen(): ReactElement {
  const t = useText();
  const online = useOnline();
  // One id for every try, so that a reply lost on the way does not make a second scenario.
  const [id] = useState(() => nanoid());
  const run = useMutation(useTrpc().scenarios.run.mutationOptions());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { premise: '', horizon: 'month' as const, factors: [''] },
  });

  useEffect(() => {
    if (run.isSuccess) router.replace(sourceHref({ collection: 'scenarios', id }));
  }, [run.isSuccess, id]);

  return (
    <Screen
      header={<PageHeader leave="close" title={t('scenarios.new')} />}
      offlineDetail={t('scenarios.form.offline')}
      footer={
        <>
          <ErrorNotice error={run.error} />
          <Button
            icon="git-branch"
            label={t('scenarios.form.run')}
            busy={run.isPending}
            disabled={!online}
            onPress={handleSubmit((question) => run.mutate({ id, ...question }))}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="premise"
        multiline
        label={t('scenarios.form.premise')}
        placeholder={t('scenarios.form.premiseExample')}
      />
      <SectionLabel>{t('scenarios.form.horizon')}</SectionLabel>
      <Controller
        control={control}
        name="horizon"
        render={({ field }) => (
          <ChoiceChips
            label={t('scenarios.form.horizon')}
            options={horizonSchema.options.map((value) => ({
              value,
              label: t(`scenarios.horizon.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="factors"
        render={({ field, fieldState: { error } }) => (
          <FactorFields
            factors={field.value}
            onChange={field.onChange}
            error={error && t(error.message as TextKey)}
          />
        )}
      />
      <DiscardGuard isDirty={formState.isDirty} isSaved={() => run.isSuccess} />
    </Screen>
  );
}
