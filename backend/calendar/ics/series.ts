import { RRuleTemporal } from 'rrule-temporal';

import { DAY } from '@/constants/time';

import type { Effort } from './effort';
import type { CalendarEvent, Span } from './event';
import { dayMeantBy, instantOf, midnightOf, readMoment, type Moment } from './moments';

export interface Period {
  from: number;
  to: number;
}

export interface Instance extends Span {
  /** Tells it from the others of its series, and stays the same when it is moved. */
  key: number;
  event: CalendarEvent;
}

/** Enough for centuries of a yearly or monthly rule, and a quick end to one that never matches. */
function mostSteps(rule: string): number {
  if (rule.includes('FREQ=YEARLY')) return 500;
  return rule.includes('FREQ=MONTHLY') ? 2_400 : 20_000;
}

/** Unless the day is spelled out, the library lets a series on the 29th to 31st slip to the 28th. */
function withImpliedDay(rule: string, { wallClock }: Moment): string {
  if (!/FREQ=(MONTH|YEAR)LY/.test(rule) || /BY(\w*DAY|WEEKNO)=|RSCALE=/.test(rule)) return rule;
  const first = new Date(wallClock);
  const lacksMonth = rule.includes('FREQ=YEARLY') && !rule.includes('BYMONTH=');
  const month = lacksMonth ? `;BYMONTH=${first.getUTCMonth() + 1}` : '';
  return `${rule}${month};BYMONTHDAY=${first.getUTCDate()}`;
}

/** The starts that a rule gives in and around a period. */
function repeat(rule: string, first: Moment, { from, to }: Period): Moment[] {
  const parts = rule.toUpperCase().replace(/\s/g, '').split(';');
  const untilText = parts.find((part) => part.startsWith('UNTIL='))?.slice('UNTIL='.length);
  const until = untilText ? readMoment(untilText, first.zone) : undefined;
  const last = Math.min(to, until?.wallClock ?? to) + DAY;
  if (last < Math.max(from - DAY, first.wallClock)) return [];

  const stamp = new Date(first.wallClock).toISOString().replace(/[-:]|\.000/g, '');
  const openRule = parts.filter((part) => !/^(UNTIL=|COUNT=(0|-)|X-|$)|=$/.test(part)).join(';');
  const wallClocks = new RRuleTemporal({
    rruleString: `DTSTART:${stamp}\nRRULE:${withImpliedDay(openRule, first)}`,
    maxIterations: mostSteps(openRule),
  })
    .between(new Date(from - DAY), new Date(last), true)
    .map(({ epochMilliseconds: at }) => (first.isDate ? midnightOf(at) : at));
  return [first.wallClock, ...wallClocks]
    .map((wallClock) => ({ ...first, wallClock }))
    .filter((start) => !until || !isAfter(start, until));
}

function isAfter(start: Moment, until: Moment): boolean {
  return start.isDate || until.isDate
    ? midnightOf(start.wallClock) > until.wallClock
    : instantOf(start) > instantOf(until);
}

/** Tests whether a start is one that these EXDATE or RECURRENCE-ID values name. */
function namedBy(moments: Moment[]): (start: Moment) => boolean {
  const days = new Set(moments.map(dayMeantBy));
  const wholeDays = new Set(moments.filter(({ isDate }) => isDate).map(dayMeantBy));
  const instants = new Set(moments.map(instantOf));
  return (start) =>
    start.isDate
      ? days.has(start.wallClock)
      : wholeDays.has(midnightOf(start.wallClock)) || instants.has(instantOf(start));
}

function keyOf(start: Moment, isDate = start.isDate): number {
  return isDate ? dayMeantBy(start) : instantOf(start);
}

function plannedInstances(
  event: CalendarEvent,
  index: number,
  period: Period,
  spend: Effort,
): Instance[] {
  const { start } = event;
  const rules = event.all('RRULE').filter(({ value }) => value !== '');
  const extra = event.spans('RDATE');
  if (rules.length + extra.length === 0) return [{ key: index, start, event }];
  const starts = rules.length
    ? rules.flatMap(({ value }) => {
        spend();
        return repeat(value, start, period);
      })
    : [start];
  return [...starts.map((each) => ({ start: each })), ...extra].map((span) => ({
    ...span,
    key: keyOf(span.start),
    event,
  }));
}

interface Change {
  event: CalendarEvent;
  replaces: Moment;
}

/** Applies the last "this and future" change that comes before an instance. */
function carryForward(instance: Instance, changes: Change[]): Instance {
  const change = changes.findLast(({ replaces }) => keyOf(replaces) < instance.key);
  if (!change) return instance;
  const shift = instantOf(change.event.start) - instantOf(change.replaces);
  const start = { ...instance.start, wallClock: instance.start.wallClock + shift };
  return { ...instance, start, event: change.event };
}

/** What takes place of the events that share a UID: at least everything that starts in the period. */
export function instancesOf(events: CalendarEvent[], period: Period, spend: Effort): Instance[] {
  const versions = events.filter(({ replaces }) => !replaces);
  const sequence = Math.max(...versions.map((event) => event.sequence));
  const current = versions.filter((event) => event.sequence === sequence);
  const [series] = current;
  if (series && current.every(({ isCancelled }) => isCancelled)) return [];

  const changes = events
    .flatMap((event): Change[] => (event.replaces ? [{ event, replaces: event.replaces }] : []))
    .sort((a, b) => keyOf(a.replaces) - keyOf(b.replaces) || a.event.sequence - b.event.sequence);
  const lasting = changes.filter(({ event }) => event.replacesLaterOnes);
  const isChanged = namedBy(changes.map(({ replaces }) => replaces));
  const isExcluded = namedBy(
    current.flatMap((event) => event.spans('EXDATE')).map(({ start }) => start),
  );

  const planned = current
    .flatMap((event, index) => plannedInstances(event, index, period, spend))
    .filter(({ start }) => !isExcluded(start) && !isChanged(start))
    .map((instance) => carryForward(instance, lasting));
  const changed = changes
    // An instance that was changed and then deleted may be left behind in the file.
    .filter(({ event, replaces }) => !(isExcluded(replaces) && event.sequence < sequence))
    .map(({ event, replaces }) => ({
      key: keyOf(replaces, series?.start.isDate),
      start: event.start,
      event,
    }));
  const latest = new Map([...planned, ...changed].map((instance) => [instance.key, instance]));
  return [...latest.values()].filter(({ event }) => !event.isCancelled);
}
