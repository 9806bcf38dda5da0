import type { Commitment } from '@/types/commitment';
import type { Meeting } from '@/types/meeting';

import { addLocalDays, localDateOf } from '../../local-time';
import { wantsDebrief } from '../../meetings';
import type { BriefFacts } from './facts';
import { accountBehind, sayAccountGap, sayNoMeetings } from './gaps';
import { meetingParams, timedMeetings } from './meetings';
import { promisesDue, sayPromise, saySlipped } from './promises';
import { ref, type Script } from './script';

function isToday({ date, profile }: BriefFacts, at: number | null): boolean {
  return at !== null && localDateOf(at, profile.timezone) === date;
}

export function meetingsHeld(facts: BriefFacts): Meeting[] {
  return timedMeetings(facts, facts.date).filter(({ endAt }) => endAt <= facts.now);
}

export function meetingsToDebrief(facts: BriefFacts): Meeting[] {
  return meetingsHeld(facts).filter((meeting) => wantsDebrief(meeting, facts.now));
}

export function sayDebriefWanted(script: Script, meeting: Meeting): void {
  script.say(
    script.varied(['debrief.wanted.a', 'debrief.wanted.b', 'debrief.wanted.c'], {
      title: script.quote(meeting.title),
    }),
    ref('meetings', meeting),
  );
}

function sayKept(script: Script, commitment: Commitment): void {
  const params = { text: script.quote(commitment.text) };
  script.say(
    commitment.direction === 'owe'
      ? script.varied(['done.owe.a', 'done.owe.b'], params)
      : script.phrase('done.owed', params),
    ref('commitments', commitment),
  );
}

function sayWhatGotDone(script: Script): void {
  const { facts } = script;
  const held = meetingsHeld(facts).length;
  if (held > 0) script.say(script.phrase('done.meetings', { count: held }));
  const kept = facts.commitments.filter(
    ({ status, doneAt }) => status === 'done' && isToday(facts, doneAt),
  );
  script.list('commitments', kept, sayKept, 'done.total', { most: 2 });
  const sent = facts.drafts.filter(
    ({ status, decidedAt }) => status === 'sent' && isToday(facts, decidedAt),
  );
  if (sent.length > 0) script.say(script.phrase('done.sent', { count: sent.length }));
}

function sayTomorrow(script: Script): void {
  const { facts } = script;
  const meetings = timedMeetings(facts, addLocalDays(facts.date, 1));
  const sayFirst = (_script: Script, meeting: Meeting): void => {
    const params = meetingParams(script, meeting);
    script.say(
      script.phrase(params.names ? 'tomorrow.startsWith' : 'tomorrow.starts', params),
      ref('meetings', meeting),
    );
  };
  if (meetings.length === 0) sayNoMeetings(script, script.phrase('tomorrow.none'));
  script.list('meetings', meetings, sayFirst, 'tomorrow.total', { most: 1 });
  sayAccountGap(script, accountBehind(facts, 'calendar'));
  const due = promisesDue(facts, 'owe', 'tomorrow');
  script.list('commitments', due, sayPromise, 'promise.tomorrowTotal', { most: 2 });
}

export function sayDayDone(script: Script): void {
  const { facts } = script;
  sayWhatGotDone(script);
  script.list('commitments', promisesDue(facts, 'owe', 'today'), saySlipped, 'slipped.total');
  script.list('meetings', meetingsToDebrief(facts), sayDebriefWanted, 'debrief.total');
  sayTomorrow(script);
}
