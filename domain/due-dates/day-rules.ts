import { addLocalDays } from '../local-time';
import {
  addWorkingDays,
  comingWeekday,
  dateWithoutYear,
  endOfMonth,
  partsOf,
  realDate,
  weekdayNextWeek,
} from './calendar';

export type DayRule = [RegExp, (today: string, groups: string[]) => string | null];

const WEEKDAYS = [
  'monday|lundi|montag|^mon$',
  'tuesday|mardi|dienstag|tues|(?<=^|by |on |next )tue',
  'wednesday|mercredi|mittwoch|weds?',
  'thursday|jeudi|donnerstag|thu(?:rs?)?',
  'friday|vendredi|freitag|fri',
  'saturday|samedi|samstag|sonnabend|^sat$',
  'sunday|dimanche|sonntag|^sun$',
];
const MONTHS = 'jan fe[bv] mar a[pv]r ma[iy] jui?n jui?l a(?:ug|ou) sep o[ck]t nov de[cz]'.split(
  ' ',
);
const MONTH_ENDING = '(?:r?uary?|[vr]ier|ch|[sz]|il|[eiy]|let|(?:us)?t|(?:t?em|o)b(?:er|re))?';
const [TUESDAY, WEDNESDAY, FRIDAY, SUNDAY] = [1, 2, 4, 6];

const NEXT = '(?:nachste|kommende)[nrs]?';
const NEXT_WEEK = `(?:next week|(?:la )?semaine prochaine|${NEXT} woche)`;
const END =
  '(?:end of(?: the| this)?|fin(?: du| de la| de| d.| de l.)?|ende(?: des| der| diese[rs])?) ?';
const DAY_PART = '(?:morgen|vormittag|mittag|nachmittag|abend)?';
/** Bare numbers are dates only on their own or after a word that announces one. */
const LEAD =
  "(?<=^|\\b(?:by|on|before|until|due|le|au|d'ici|bis|zum|am|dem|den|\\w+(?:day|di|tag|woch),?) )";

function words(source: string): RegExp {
  return new RegExp(`\\b(?:${source})(?![\\w'])`);
}

function numericDate(today: string, day = '', month = '', year?: string): string | null {
  if (!year) return dateWithoutYear(Number(month), Number(day), today);
  return realDate(Number(year.padStart(4, '20')), Number(month), Number(day));
}

/** 1/2 is read both ways round. Promises are for soon, so the next one to come is meant. */
function slashedDate(today: string, [first, second, year]: string[]): string | null {
  const readings = [
    numericDate(today, first, second, year),
    numericDate(today, second, first, year),
  ];
  const dates = readings.filter((date) => date !== null).sort();
  return dates.find((date) => date >= today) ?? dates.at(-1) ?? null;
}

function dayOfMonth(today: string, groups: string[]): string | null {
  const day = Number(groups.find(Boolean));
  const { year, month } = partsOf(endOfMonth(today, day < partsOf(today).day ? 1 : 0));
  return realDate(year, month, day);
}

export const numericRules: DayRule[] = [
  [
    words('(\\d\\d?) (?:(?:business|working) days?|jours? ouvr\\w+|(?:werk|arbeits)tag\\w*)'),
    (today, [count]) => addWorkingDays(today, Number(count)),
  ],
  [
    /\b(\d{4})-(\d\d)-(\d\d)\b/,
    (today, [year, month, day]) => numericDate(today, day, month, year),
  ],
  [
    new RegExp(`${LEAD}(\\d\\d?)\\. ?(\\d\\d?)(?!\\d| ?(?:uhr|[ap]m|%))(?:\\.(\\d{4}|\\d\\d)?)?`),
    (today, groups) => numericDate(today, ...groups),
  ],
  [words(`${LEAD}(\\d\\d?)/(\\d\\d?)(?:/(\\d{4}|\\d\\d))?`), slashedDate],
];

/** Days that chrono-node misreads or lacks, in folded text. The first rule that matches decides. */
export const spokenRules: DayRule[] = [
  [words('day after tomorrow|apres[- ]demain|ue?bermorgen'), (today) => addLocalDays(today, 2)],
  [
    words(
      `${LEAD}the (\\d\\d?)(?:st|nd|rd|th)|(?:le|zum|am) (\\d\\d?)(?:er)?(?=\\.(?! ?\\d)|,|$| au plus)`,
    ),
    dayOfMonth,
  ],
  ...WEEKDAYS.map((name, weekday): DayRule => [
    words(
      `(?:next|nachste[nr]?|${NEXT_WEEK},?(?: on| am)?) (?:${name})|(?:${name}) (?:prochain|(?:of |de |der )?${NEXT_WEEK})`,
    ),
    (today) => weekdayNextWeek(weekday, today),
  ]),
  ...WEEKDAYS.map((name, weekday): DayRule => [
    words(
      `(?<!\\b(?:last|letzten|vergangenen|since|seit|depuis|from|vom|de) )(?:${name})${DAY_PART}(?! dernier)`,
    ),
    (today) => comingWeekday(weekday, today),
  ]),
  [
    words('tomorrow|tmrw|demain|(?<!(?:guten|heute|am|jeden) )morgen'),
    (today) => addLocalDays(today, 1),
  ],
  [
    words(`(?:early|(?:start|beginning) of|debut de|anfang(?: der)?) ${NEXT_WEEK}`),
    (today) => weekdayNextWeek(TUESDAY, today),
  ],
  [
    words(`(?:mid|middle of|milieu de|mitte(?: der)?)[ -]${NEXT_WEEK}`),
    (today) => weekdayNextWeek(WEDNESDAY, today),
  ],
  [words(`(?:${END})?${NEXT_WEEK}`), (today) => weekdayNextWeek(FRIDAY, today)],
  [
    words(`(?:${END})?(?:next month|mois prochain|${NEXT} monats?)`),
    (today) => endOfMonth(today, 1),
  ],
  [
    words(`(?:${END}|(?:later )?this |cette |diese[r]? )(?:week|semaine|woche)|eow`),
    (today) => comingWeekday(FRIDAY, today),
  ],
  [
    words(
      '(?:^|this |(?:by|over|at|before) the |ce |(?:dieses|am|zum|ubers) )(?:week-?end|wochenende)',
    ),
    (today) => comingWeekday(SUNDAY, today),
  ],
  [
    words(`(?:${END}|this |ce |diesen )(?:month|mois|monats?)|month[- ]end|monatsende|eom`),
    (today) => endOfMonth(today),
  ],
  [
    words(`${END}(?:quarter|trimestre|quartals)|quartalsende`),
    (today) => endOfMonth(today, (12 - partsOf(today).month) % 3),
  ],
  [
    words(`${END}(?:year|annee|jahres)|year[- ]end|jahresende`),
    (today) => endOfMonth(today, 12 - partsOf(today).month),
  ],
  ...MONTHS.map((name, index): DayRule => [
    words(`${END}${name}${MONTH_ENDING}`),
    (today) => endOfMonth(today, (index + 13 - partsOf(today).month) % 12),
  ]),
  [
    words(
      `(?:later )?today|tonight|this (?:afternoon|evening)|eod|cob|close of business|${END}(?:day|journee|tages)|aujourd'hui|ce soir|cet apres-midi|dans la journee|heute`,
    ),
    (today) => today,
  ],
  [/^(?:yesterday|hier|gestern)$/, (today) => addLocalDays(today, -1)],
];
