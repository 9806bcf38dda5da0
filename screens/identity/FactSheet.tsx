import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import { FACT_CHARACTERS, type Fact } from '@/types/fact';

const formSchema = z.object({ statement: z.string().trim().min(1, 'facts.noStatement') });

export function FactSheet({ fact, onClose }: { fact: Fact; onClose: () => void }): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const [question, setQuestion] = useState<'facts.remove' | 'common.discard' | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { statement: fact.statement },
  });

  const save = handleSubmit(({ statement }) => {
    if (statement !== fact.statement)
      records.update('facts', fact.id, { statement, userCorrected: true, markedWrong: false });
    confirmByTouch();
    onClose();
  });

  function confirm(): void {
    if (question === 'facts.remove') records.remove('facts', fact.id);
    onClose();
  }

  return (
    <Sheet
      title={t('facts.edit')}
      onClose={formState.isDirty ? () => setQuestion('common.discard') : onClose}
    >
      <FormField
        multiline
        control={control}
        name="statement"
        label={t('facts.statement')}
        hint={t('facts.editHint')}
        maxLength={FACT_CHARACTERS}
      />
      <Button label={t('common.save')} onPress={() => void save()} />
      <Button
        kind="danger"
        label={t('common.delete')}
        onPress={() => setQuestion('facts.remove')}
      />
      {question && (
        <ConfirmSheet
          title={t(`${question}.title`)}
          message={t(`${question}.message`)}
          confirmLabel={t(`${question}.confirm`)}
          onConfirm={confirm}
          onClose={() => setQuestion(null)}
        />
      )}
    </Sheet>
  );
}
