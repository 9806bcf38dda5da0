import type { Meeting } from '@/types/meeting';

import { meetingsOn } from '../../meetings';
import { accountBehind, sayAccountGap, sayNoMeetings } from './gaps';
import { clashesOf, meetingsAhead, sayMeeting, weightOf } from './meetings';
import { promisesDue, sayPromise } from './promises';
import { ref, type Script } from './script';

/** The next meeting and those with most at stake, in the order of the day. */
function chooseMeetings(script: Script, ahead: Meeting[]): Meeting[] {
  const weighed = script.unsaid('meetings', ahead).map((meeting) => ({
    meeting,
    weight: meeting === ahead[0] ? Number.MAX_SAFE_INTEGER : weightOf(script.facts, meeting, ahead),
  }));
  return weighed
    .sort((a, b) => b.weight - a.weight)
    .slice(0, script.depth.meetings)
    .map(({ meeting }) => meeting)
    .sort((a, b) => a.startAt - b.startAt);
}

function sayAgenda(script: Script): void {
  const ahead = meetingsAhead(script.facts);
  const last = ahead.at(-1);
  if (!last) return sayNoMeetings(script, script.varied(['meeting.none.a', 'meeting.none.b']));
  const chosen = chooseMeetings(script, ahead);
  if (ahead.length > 1) {
    script.say(
      script.phrase('meeting.total', { total: ahead.length, time: script.time(last.startAt) }),
    );
  }
  if (chosen.length > 0 && chosen.length < script.unsaid('meetings', ahead).length)
    script.say(script.phrase('meeting.selection'));
  for (const meeting of chosen) {
    // It may have come up already, as another meeting's clash.
    if (script.unsaid('meetings', [meeting]).length > 0) sayMeeting(script, meeting);
  }
  if (ahead.length === 1) script.say(script.phrase('meeting.only'));
  const rest = script.unsaid('meetings', ahead);
  if (rest.length > 0) script.say(script.phrase('meeting.rest', { count: rest.length }));
  const { length: count } = rest.filter((meeting) => clashesOf(meeting, ahead).length > 0);
  if (count > 0) script.say(script.phrase('meeting.restClash', { count }));
}

function sayAllDay(script: Script, meeting: Meeting): void {
  script.say(
    script.phrase('meeting.allDay', { title: script.quote(meeting.title) }),
    ref('meetings', meeting),
  );
}

export function sayDay(script: Script): void {
  const { facts } = script;
  sayAgenda(script);
  const allDay = meetingsOn(facts.meetings, facts.date, facts.profile.timezone).filter(
    ({ allDayDate }) => allDayDate !== null,
  );
  script.list('meetings', allDay, sayAllDay, 'meeting.allDayTotal', { most: 1 });
  sayAccountGap(script, accountBehind(facts, 'calendar'));
  script.list('commitments', promisesDue(facts, 'owe', 'today'), sayPromise, 'promise.todayTotal');
}
