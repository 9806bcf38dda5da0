import { localTimeOf } from '../../local-time';
import { meetingsToDebrief, sayDebriefWanted } from './day-done';
import type { BriefFacts } from './facts';
import { accountBehind, sayAccountGap } from './gaps';
import { draftsWith, sayDraft, sayWaitingMail } from './holding';
import { clashesOf, meetingsAhead, promisesWith, sayMeeting } from './meetings';
import { promisesDue, sayPromise, saySlipped } from './promises';
import type { Script } from './script';

type Lead = ((script: Script) => void) | undefined;

function lead<Item>(item: Item | undefined, say: (script: Script, item: Item) => void): Lead {
  return item && ((script) => say(script, item));
}

/** What can open a Morning Brief, most urgent first. */
function morningLead(facts: BriefFacts): Lead {
  const ahead = meetingsAhead(facts);
  const due = promisesDue(facts, 'owe', 'byToday');
  const faceToFace = ahead.find((meeting) => promisesWith(meeting, due).length > 0);
  const clashing = ahead.find((meeting) => clashesOf(meeting, ahead).length > 0);
  return (
    lead(faceToFace ?? clashing, sayMeeting) ??
    lead(due[0], sayPromise) ??
    unattendedLead(facts) ??
    lead(ahead[0], sayMeeting)
  );
}

function eveningLead(facts: BriefFacts): Lead {
  return (
    lead(promisesDue(facts, 'owe', 'today')[0], saySlipped) ??
    lead(promisesDue(facts, 'owe', 'earlier')[0], sayPromise) ??
    unattendedLead(facts) ??
    lead(meetingsToDebrief(facts)[0], sayDebriefWanted)
  );
}

/** Someone is waiting to hear from the user. */
function unattendedLead(facts: BriefFacts): Lead {
  return (
    lead(draftsWith(facts, 'failed')[0], sayDraft) ??
    lead(facts.waitingMail.first[0], sayWaitingMail)
  );
}

/** Not urgent, but a day with one of these cannot be called calm. */
function lastLead(facts: BriefFacts): Lead {
  return (
    lead(accountBehind(facts, 'email') ?? accountBehind(facts, 'calendar'), sayAccountGap) ??
    lead(promisesDue(facts, 'owed', 'earlier')[0], sayPromise) ??
    lead(draftsWith(facts, 'pending')[0], sayDraft)
  );
}

function partOfDay({ now, profile }: BriefFacts): 'morning' | 'afternoon' | 'evening' {
  const time = localTimeOf(now, profile.timezone);
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

/** Greets the listener and says the one thing that matters most, which it returns. */
export function sayOpening(script: Script): string {
  const { facts } = script;
  const isMorning = facts.type === 'morning';
  const sayLead = (isMorning ? morningLead(facts) : eveningLead(facts)) ?? lastLead(facts);
  const [firstName] = script.name(facts.profile.name).split(' ');
  const hello = [script.phrase(`hello.${partOfDay(facts)}`), firstName].filter(Boolean).join(', ');
  if (sayLead) {
    script.say(`${hello}. ${script.varied(['first.a', 'first.b', 'first.c'])}`);
    sayLead(script);
  } else {
    script.say(`${hello}.`);
    script.say(
      script.varied(isMorning ? ['calm.a', 'calm.b'] : ['calmEvening.a', 'calmEvening.b']),
    );
  }
  return script.lines
    .slice(1, 3)
    .map(({ text }) => text)
    .join(' ');
}

export function sayGoodbye(script: Script): void {
  const { facts } = script;
  const time = facts.type === 'evening' || partOfDay(facts) === 'evening' ? 'night' : 'day';
  script.say(script.varied([`goodbye.${time}.a`, `goodbye.${time}.b`]));
}
