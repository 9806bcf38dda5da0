import { tzOffset } from '@date-fns/tz';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

import { DAY, MINUTE, SECOND } from '@/constants/time';

import { componentsOf, plainText, propertiesOf } from './content-lines';

/** Turns what a clock shows, written as if it were UTC, into the instant. */
export type Zone = (wallClock: number) => number;

export const UTC: Zone = (wallClock) => wallClock;

/** A time that occurs twice is the first; a skipped one keeps the earlier offset (RFC 5545, 3.3.5). */
export function namedZone(name: string): Zone {
  const offsetAt = (at: number): number => Math.round(tzOffset(name, new Date(at)) * MINUTE);
  return (wallClock) => {
    const before = offsetAt(wallClock - DAY);
    if (offsetAt(wallClock - before) === before) return wallClock - before;
    const after = offsetAt(wallClock + DAY);
    return wallClock - (offsetAt(wallClock - after) === after ? after : before);
  };
}

function ianaZone(timeZone: string | undefined): Zone | undefined {
  try {
    if (!timeZone) return undefined;
    return namedZone(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return undefined;
  }
}

/** "Europe/Berlin", also behind a prefix such as "/mozilla.org/20050126_1/". */
function zoneOfPath(id: string): Zone | undefined {
  if (!id.includes('/')) return /^utc$/i.test(id) ? UTC : undefined;
  return ianaZone(id) ?? zoneOfPath(id.slice(id.indexOf('/') + 1));
}

/** "Eastern Time (US & Canada)" and "Pacific Daylight Time" are Windows' "... Standard Time". */
function zoneOfRegion(label: string): Zone | undefined {
  const [, region] = /(?:^|\) )([\w. ]+?)(?: Daylight| Summer)? Time(?: \(US|$)/.exec(label) ?? [];
  return ianaZone(findIana(`${region} Standard Time`, '001')[0]);
}

/** Outlook's labels: "(UTC+01:00) Amsterdam, Berlin, Bern". */
function zoneOfLabel(label: string): Zone | undefined {
  const [, sign, hours, minutes = '00', places = ''] =
    /(?:UTC|GMT)([+-])(\d\d?)[:.]?(\d\d)?\)?(.*)/.exec(label) ?? [];
  const cities = places.split(',').map((city) => `/${city.trim().replaceAll(' ', '_')}`);
  const ofCity = Intl.supportedValuesOf('timeZone').find((zone) =>
    cities.some((city) => zone.endsWith(city)),
  );
  return hours === undefined
    ? undefined
    : namedZone(ofCity ?? `${sign}${hours.padStart(2, '0')}:${minutes}`);
}

function definedZone(definition: string | undefined): Zone | undefined {
  if (!definition || !/^TZOFFSETTO/im.test(definition)) return undefined;
  const zone = new ICAL.Timezone(ICAL.Component.fromString(definition));
  return (wallClock) =>
    wallClock - zone.utcOffset(ICAL.Time.fromJSDate(new Date(wallClock), true)) * SECOND;
}

/**
 * Finds the zone of a TZID. A known name outranks the calendar's own definition, which often holds
 * only this year's rules. A time without a zone is in the calendar's, or else in the user's.
 */
export function zoneFinder(calendar: string, userZone: string): (id?: string) => Zone {
  const found = new Map<string, Zone | undefined>();
  const definitionOf = (id: string): string | undefined =>
    componentsOf(calendar, 'VTIMEZONE').find(
      (definition) => plainText(propertiesOf(definition)('TZID')[0]?.value) === id,
    );
  const find = (id: string): Zone | undefined =>
    ianaZone(findIana(id, '001')[0]) ??
    zoneOfPath(id) ??
    definedZone(definitionOf(id)) ??
    ianaZone(id) ??
    zoneOfRegion(id) ??
    zoneOfLabel(id);
  const calendarZone = /^X-WR-TIMEZONE[^:\n]*:(.+)/im.exec(calendar)?.[1]?.trim();
  const floating = (calendarZone ? find(calendarZone) : undefined) ?? namedZone(userZone);

  return (id) => {
    if (!id) return floating;
    if (!found.has(id)) found.set(id, find(plainText(id)));
    return found.get(id) ?? floating;
  };
}
