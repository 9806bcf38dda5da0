import ICAL from 'ical.js';

import { decodeText } from '../../decode-text';

export interface Property {
  parameters: Record<string, string | undefined>;
  value: string;
}

/** A component's properties of one name. */
export type Properties = (name: string) => Property[];

const FOLD = /(?:\r{0,2}\n|\r)[ \t]/g;
/** Exchange leaves out the quotation marks that a zone such as "(UTC+01:00) Berlin" needs. */
const BARE_ZONE = /;TZID=([^";:]*(?:[+-]\d\d:\d\d(?!\d)|:\/\/)[^";:]*)/i;
/** Leaves values as they were written: the library's own types refuse much that calendars export. */
const RAW_VALUES = { ...ICAL.design.icalendar, value: {}, property: {} };

export function unfold(text: string): string {
  return text.replace(FOLD, '');
}

/** Lines are folded by bytes, at times within a character (RFC 5545, 3.1), so bytes are joined first. */
export function calendarText(bytes: Buffer): string {
  return decodeText(Buffer.from(unfold(bytes.toString('latin1')), 'latin1'));
}

function componentPattern(name: string): RegExp {
  return new RegExp(`^BEGIN:${name}\\b(?:(?!^BEGIN:${name})[^])*?^END:${name}\\b`, 'gim');
}

/** Each is parsed by itself, so that one damaged event does not cost the whole calendar. */
export function componentsOf(text: string, name: 'VEVENT' | 'VTIMEZONE'): string[] {
  return text.match(componentPattern(name)) ?? [];
}

function propertyOf(line: string): Property {
  try {
    const quoted = line.replace(BARE_ZONE, ';TZID="$1"');
    const [, parameters, , value] = ICAL.parse.property(quoted, RAW_VALUES) as unknown[];
    return { parameters, value: String(value).trim() } as Property;
  } catch (error) {
    // Broken parameters cost no meeting, unless its time rests on them.
    if (/;TZID/i.test(line)) throw error;
    return { parameters: {}, value: line.replace(/^[^:]*:?/, '').trim() };
  }
}

/** Parses a line only when it is asked for. Most events are far in the past, and few of their lines matter. */
export function propertiesOf(component: string): Properties {
  const own = component.replace(componentPattern('VALARM'), '');
  return (name) => (own.match(new RegExp(`^${name}[;:][^\\r\\n]*`, 'gim')) ?? []).map(propertyOf);
}

export function plainText(value = ''): string {
  return value
    .replace(/\\([\\,;nN"])/g, (_, escaped: string) => (/n/i.test(escaped) ? ' ' : escaped))
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}
