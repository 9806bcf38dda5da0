import { useState, type ReactElement } from 'react';

import { describeDueDate } from '@/domain/due-dates/describe';
import { resolveDueDate } from '@/domain/due-dates/resolve';
import { endOfLocalDay, localDateOf } from '@/domain/local-time';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import { DateSheet } from './DateSheet';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface DateFieldProps {
  label: string;
  /** The end of the chosen day in the user's zone, unless a time was typed too. */
  value: number | null;
  /** Text that names no date gives null with `isUnreadable`, which a form should not save. */
  onChange: (value: number | null, isUnreadable: boolean) => void;
  error?: string;
}

/** A date that is picked, or typed in words in any of the three languages. */
export function DateField({ label, value, onChange, error }: DateFieldProps): ReactElement {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const { timezone, locale } = useProfile();
  const [entry, setEntry] = useState<{ text: string; value: number | null } | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const typed = entry?.value === value ? entry.text : undefined;
  const understood = value === null ? undefined : describeDueDate(value, now, format);

  function type(text: string): void {
    const at = resolveDueDate(text, now, timezone, locale);
    setEntry({ text, value: at });
    onChange(at, at === null && text.trim() !== '');
  }

  function pick(date: string): void {
    setEntry(null);
    setIsPicking(false);
    onChange(endOfLocalDay(date, timezone), false);
  }

  return (
    <>
      <TextField
        label={label}
        value={typed ?? understood ?? ''}
        onChangeText={type}
        placeholder={t('keeper.date.placeholder')}
        hint={typed ? (understood ?? t('keeper.date.examples')) : undefined}
        error={error}
        autoCorrect={false}
        selectTextOnFocus
        maxLength={80}
        trailing={
          <IconButton
            kind="bare"
            icon="calendar"
            label={t('keeper.date.pick')}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <DateSheet
          title={label}
          today={localDateOf(now, timezone)}
          value={value === null ? null : localDateOf(value, timezone)}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
