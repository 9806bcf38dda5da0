import type { Commitment } from '@/types/commitment';
import type { Contact } from '@/types/contact';
import type { Meeting } from '@/types/meeting';

import { isQuiet } from '../../drift';
import { meetingsOn } from '../../meetings';
import type { BriefFacts } from './facts';
import { livePromises, sayPromise } from './promises';
import { daysSilent } from './relations';
import { ref, type Script } from './script';

const NAMED_ATTENDEES = 2;

export function timedMeetings(facts: BriefFacts, date: string): Meeting[] {
  return meetingsOn(facts.meetings, date, facts.profile.timezone).filter(
    ({ allDayDate }) => allDayDate === null,
  );
}

export function meetingsAhead(facts: BriefFacts): Meeting[] {
  return timedMeetings(facts, facts.date).filter(({ startAt }) => startAt >= facts.now);
}

export function clashesOf(meeting: Meeting, others: Meeting[]): Meeting[] {
  return others.filter(
    (other) => other !== meeting && other.startAt < meeting.endAt && meeting.startAt < other.endAt,
  );
}

export function promisesWith(meeting: Meeting, promises: Commitment[]): Commitment[] {
  return promises.filter(({ contactId }) => meeting.attendeeContactIds.includes(contactId ?? ''));
}

function contactsAt(facts: BriefFacts, meeting: Meeting): Contact[] {
  return meeting.attendeeContactIds.flatMap((id) => facts.contacts.get(id) ?? []);
}

/** How much there is to say about a meeting beyond its time. */
export function weightOf(facts: BriefFacts, meeting: Meeting, ahead: Meeting[]): number {
  return (
    (promisesWith(meeting, livePromises(facts, 'owe')).length > 0 ? 4 : 0) +
    (clashesOf(meeting, ahead).length > 0 ? 3 : 0) +
    (contactsAt(facts, meeting).some((contact) => isQuiet(contact, facts.now)) ? 2 : 0) +
    (promisesWith(meeting, livePromises(facts, 'owed')).length > 0 ? 1 : 0)
  );
}

/** "Amira Haddad, Jonas Weber and 3 others". Empty when the title says it, or nobody has a name. */
function attendeeNames(script: Script, meeting: Meeting): string {
  const contacts = contactsAt(script.facts, meeting);
  const known = new Set(contacts.flatMap(({ emails }) => emails));
  const everyone = [...contacts, ...meeting.attendees.filter(({ email }) => !known.has(email))];
  const names = everyone
    .map(({ name }) => script.person(name))
    .filter(Boolean)
    .slice(0, everyone.length === NAMED_ATTENDEES + 1 ? undefined : NAMED_ATTENDEES);
  const [firstName] = names[0]?.split(' ') ?? [];
  if (!firstName || (everyone.length === 1 && meeting.title.split(' ').includes(firstName)))
    return '';
  const count = everyone.length - names.length;
  const second = count > 0 ? script.phrase('others', { count }) : (names.pop() ?? '');
  return names.length > 0 ? script.phrase('pair', { first: names.join(', '), second }) : second;
}

export function meetingParams(
  script: Script,
  meeting: Meeting,
): { time: string; title: string; names: string } {
  return {
    time: script.time(meeting.startAt),
    title: script.quote(meeting.title),
    names: attendeeNames(script, meeting),
  };
}

/** What is open with the people in the room. */
function sayOpenThreads(script: Script, meeting: Meeting): void {
  const { facts } = script;
  for (const direction of ['owe', 'owed'] as const) {
    const [promise] = script.unsaid(
      'commitments',
      promisesWith(meeting, livePromises(facts, direction)),
    );
    if (promise) sayPromise(script, promise);
  }
  const quiet = script
    .unsaid('contacts', contactsAt(facts, meeting))
    .find((contact) => isQuiet(contact, facts.now));
  if (!quiet) return;
  const params = { name: script.contactName(quiet.id), days: daysSilent(facts, quiet) };
  if (params.name) script.say(script.phrase('meeting.quiet', params), ref('contacts', quiet));
}

/** Says a meeting, the one that it clashes with, and what is open with the people in both. */
export function sayMeeting(script: Script, meeting: Meeting): void {
  const params = meetingParams(script, meeting);
  const clashes = clashesOf(meeting, meetingsAhead(script.facts));
  const [rival] = script.unsaid('meetings', clashes);
  const sentences = [
    params.names
      ? script.varied(['meeting.with.a', 'meeting.with.b'], params)
      : script.varied(['meeting.plain.a', 'meeting.plain.b'], params),
  ];
  if (clashes.length > 0 && !rival) sentences.push(script.phrase('meeting.alsoClashes'));
  script.say(sentences.join(' '), ref('meetings', meeting));
  if (rival) {
    const rivalParams = meetingParams(script, rival);
    script.say(
      script.phrase(rivalParams.names ? 'meeting.clashWith' : 'meeting.clash', rivalParams),
      ref('meetings', rival),
    );
  }
  sayOpenThreads(script, meeting);
  if (rival) sayOpenThreads(script, rival);
}
