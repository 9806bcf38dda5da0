import { startOfLocalDay } from '@/domain/local-time';
import { meetingDate } from '@/domain/meetings';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import type { Contact } from '@/types/contact';
import type { Meeting } from '@/types/meeting';

interface MeetingWords {
  title: string;
  day: string;
  hours: string;
  contacts: Contact[];
  /** Attendees who are not contacts. */
  guests: Meeting['attendees'];
  names: string;
}

export function useMeetingWords(meeting: Meeting): MeetingWords {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const { timezone } = useProfile();
  const contacts = useTable('contacts', ({ byId }) =>
    meeting.attendeeContactIds.flatMap((id) => byId.get(id) ?? []),
  );
  const guests = meeting.attendees.filter(
    ({ email }) => !contacts.some(({ emails }) => emails.includes(email)),
  );
  return {
    title: meeting.title || t('meetings.untitled'),
    day: format.day(startOfLocalDay(meetingDate(meeting, timezone), timezone), now),
    hours: meeting.allDayDate
      ? t('meetings.allDay')
      : `${format.time(meeting.startAt)} – ${format.time(meeting.endAt)}`,
    contacts,
    guests,
    names: [
      ...contacts.map(({ name }) => name),
      ...guests.map(({ name, email }) => name || email),
    ].join(', '),
  };
}
