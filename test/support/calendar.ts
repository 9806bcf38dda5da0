export function eventOf(uid: string, ...lines: string[]) {
  return [
    'BEGIN:VEVENT',
    `UID:${uid}`,
    'DTSTAMP:20270101T000000Z',
    `SUMMARY:${uid}`,
    'DURATION:PT1H',
    ...lines,
    'END:VEVENT',
  ];
}

/** Three Mondays at 09:00 with Amira, around the change of clocks in March 2027. */
export const weeklySeries = eventOf(
  'Weekly',
  'DTSTART;TZID=Europe/Zurich:20270315T090000',
  'RRULE:FREQ=WEEKLY;COUNT=3',
  'ATTENDEE;CN=Amira Haddad:mailto:Amira@example.org',
);

export const secondWeekMoved = eventOf(
  'Weekly',
  'RECURRENCE-ID;TZID=Europe/Zurich:20270322T090000',
  'DTSTART;TZID=Europe/Zurich:20270323T150000',
);

export async function agendaOf(user) {
  const meetings = await user.list('meetings', (all) => all.orderBy('startAt'));
  return meetings.map(
    ({ title, startAt }) => `${new Date(startAt).toISOString().slice(5, 16)} ${title}`,
  );
}
