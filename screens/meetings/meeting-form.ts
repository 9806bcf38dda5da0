import { z } from 'zod';

import { HOUR, MINUTE } from '@/constants/time';
import { instantAt, localDateOf, localTimeOf } from '@/domain/local-time';
import { clockTime, localDate } from '@/types/common';
import { meetingSchema, type Meeting } from '@/types/meeting';
import type { NewRecord } from '@/types/records';

const { title, location, attendeeContactIds } = meetingSchema.shape;

export const meetingFormSchema = z.object({
  title: title.trim().min(1, 'meetings.form.noTitle'),
  date: localDate,
  time: clockTime,
  minutes: z.int(),
  location: location.unwrap().trim(),
  attendeeContactIds: attendeeContactIds.unwrap(),
});
export type MeetingForm = z.infer<typeof meetingFormSchema>;

/** A new meeting takes the next full hour. */
export function formOf(meeting: Meeting | undefined, now: number, zone: string): MeetingForm {
  const startAt = meeting?.startAt ?? Math.ceil(now / HOUR) * HOUR;
  return {
    title: meeting?.title ?? '',
    date: localDateOf(startAt, zone),
    time: localTimeOf(startAt, zone),
    minutes: meeting ? Math.round((meeting.endAt - startAt) / MINUTE) : 60,
    location: meeting?.location ?? '',
    attendeeContactIds: meeting?.attendeeContactIds ?? [],
  };
}

export function meetingOf(
  { date, time, minutes, ...fields }: MeetingForm,
  zone: string,
): NewRecord<'meetings'> {
  const startAt = instantAt(date, time, zone);
  return { ...fields, startAt, endAt: startAt + minutes * MINUTE };
}
