import { useState, type ReactElement } from 'react';

import { DateSheet } from '@/components/DateSheet';
import { Notice } from '@/components/Notice';
import { localDateOf, startOfLocalDay } from '@/domain/local-time';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { ChoiceField } from './ChoiceField';

interface LastContactFieldProps {
  value: number | null;
  onChange: (value: number | null) => void;
}

export function LastContactField({ value, onChange }: LastContactFieldProps): ReactElement {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const { timezone } = useProfile();
  const [step, setStep] = useState<'idle' | 'picking' | 'refused'>('idle');
  const label = t('arbiter.form.lastContact');
  const today = localDateOf(now, timezone);
  const date = value === null ? null : localDateOf(value, timezone);
  const isEarlier = value !== null && date !== today;

  function pick(picked: string | null): void {
    if (picked !== null && picked > today) return setStep('refused');
    setStep('idle');
    // From the start of the day, so that the days since are right at any hour.
    if (picked !== date) onChange(picked === null ? null : startOfLocalDay(picked, timezone));
  }

  return (
    <>
      <ChoiceField
        label={label}
        options={[
          { value: null, label: t('arbiter.form.never') },
          { value: today, label: t('common.today') },
          {
            value: 'earlier',
            label: isEarlier ? format.shortDate(value, now) : t('arbiter.form.pickDate'),
          },
        ]}
        value={isEarlier ? 'earlier' : date}
        onChange={(choice) => (choice === 'earlier' ? setStep('picking') : pick(choice))}
      />
      {step === 'refused' && <Notice tone="danger">{t('arbiter.form.errors.future')}</Notice>}
      {step === 'picking' && (
        <DateSheet
          title={label}
          today={today}
          value={date}
          onPick={pick}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
}
