import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { DateSheet } from '@/components/DateSheet';
import { RowGroup } from '@/components/ListRows';
import { SheetRow } from '@/components/SheetRow';
import { TimeSheet } from '@/components/TimeSheet';
import { MINUTE } from '@/constants/time';
import { addLocalDays, instantAt, localDateOf } from '@/domain/local-time';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';

import type { MeetingForm } from './meeting-form';

/** Moving the start keeps the length, and an end before the start is on the next day. */
export function MeetingTimeFields({ control }: { control: Control<MeetingForm> }): ReactElement {
  const t = useText();
  const format = useFormat();
  const { timezone } = useProfile();
  const today = localDateOf(useNow(), timezone);
  const date = useController({ control, name: 'date' }).field;
  const time = useController({ control, name: 'time' }).field;
  const minutes = useController({ control, name: 'minutes' }).field;
  const startAt = instantAt(date.value, time.value, timezone);
  const endTime = format.time(startAt + minutes.value * MINUTE);

  function endAt(picked: string): void {
    const endDate = addLocalDays(date.value, picked < time.value ? 1 : 0);
    minutes.onChange((instantAt(endDate, picked, timezone) - startAt) / MINUTE);
  }

  const times = [
    { title: t('meetings.form.starts'), value: time.value, onPick: time.onChange },
    { title: t('meetings.form.ends'), value: endTime, onPick: endAt },
  ];
  return (
    <RowGroup>
      <SheetRow icon="calendar" title={t('meetings.form.date')} detail={format.longDate(startAt)}>
        {(close) => (
          <DateSheet
            title={t('meetings.form.date')}
            today={today}
            value={date.value}
            onPick={(picked) => {
              date.onChange(picked);
              close();
            }}
            onClose={close}
          />
        )}
      </SheetRow>
      {times.map((sheet) => (
        <SheetRow key={sheet.title} icon="clock" title={sheet.title} detail={sheet.value}>
          {(close) => <TimeSheet {...sheet} onClose={close} />}
        </SheetRow>
      ))}
    </RowGroup>
  );
}
