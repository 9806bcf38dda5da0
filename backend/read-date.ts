import * as de from 'chrono-node/de';
import * as en from 'chrono-node/en';
import * as fr from 'chrono-node/fr';

import { DAY } from '@/constants/time';

const ISO = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?)?$/i;
const RFC_822 =
  /^(?:\p{L}+\.?, ?)?(\d\d? [a-z]{3} \d\d(?:\d\d)? \d\d?:\d\d(?::\d\d)? (?:[+-]\d\d:?\d\d|GMT|UTC?|Z|[ECMP][SD]T))$/iu;
/** 01/02/2027 is January to one publisher and February to another. */
const AMBIGUOUS = /^(0?\d|1[0-2])\/(0?\d|1[0-2])\//;
/** Site generators write the year 1 for a page without a date. */
const NO_DATE = /(^|[ -])000[01](-| \d\d:)/;
const COMMENT = /\([^()]*\)/g;
const COMPACT_ISO = /^(\d{4})(\d\d)(\d\d)T(\d\d):?(\d\d):?/;
const DOTTED_TIME = / (\d\d?)\.(\d\d)\.(\d\d)(?= [+A-Z-])/;
const WEEKDAY = /^\p{L}+\.?, ?/u;

/** The instant that a feed's or mail's date names, in UTC where it gives no zone. Null when it is unclear. */
export function readDate(written = ''): number | null {
  const text = written
    .replace(COMMENT, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ ?: ?/g, ':')
    .trim()
    .replace(COMPACT_ISO, '$1-$2-$3T$4:$5:')
    .replace(DOTTED_TIME, ' $1:$2:$3');
  if (!text || text.length > 80 || NO_DATE.test(text)) return null;
  const [, date, time = '00:00', zone = 'Z'] = ISO.exec(text) ?? [];
  const standard = Date.parse(date ? `${date}T${time}${zone}` : (RFC_822.exec(text)?.[1] ?? ''));
  return Number.isNaN(standard) ? readFreeDate(text.replace(WEEKDAY, '')) : standard;
}

function readFreeDate(text: string): number | null {
  if (AMBIGUOUS.test(text)) return null;
  const german = [de, text.replace(/^(\d+) /, '$1. ')] as const;
  const readings = /^\d+\./.test(text) ? [german] : ([[en, text], [fr, text], german] as const);
  for (const [language, spelling] of readings) {
    const start = language.parse(spelling, { timezone: 0 })[0]?.start;
    if (!start?.isCertain('year') || !start.isCertain('day')) continue;
    const at = start.date().getTime();
    // Without a time, chrono assumes noon.
    return start.isCertain('hour') ? at : at - (at % DAY);
  }
  return null;
}
