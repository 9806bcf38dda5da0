import { addLocalDays } from '../local-time';
import {
  comingWeekday,
  dateWithoutYear,
  endOfMonth,
  partsOf,
  realDate,
  weekdayNextWeek,
  weekdayOfWeek,
} from './calendar';
import { LEAD, words, type DayRule } from './rule';

/** A short form that is a word too counts only alone, or between "by" and a time or the end. */
function abbreviated(forms: string): string {
  return `(?<=^|\\b(?:by|on|next|until|bis|am|d'ici) )(?:${forms})(?=[.,!]|$| (?:\\d|at |um |morning|afternoon))`;
}

const WEEKDAYS = [
  `monday|lundi|montag|${abbreviated('mon|lun|mo')}`,
  `tuesday|mardi|dienstag|tues|(?<=^|by |on |next )tue|${abbreviated('di')}`,
  `wednesday|mercredi|mittwoch|weds?|${abbreviated('mer|mi')}`,
  `thursday|jeudi|donnerstag|thu(?:rs?)?|${abbreviated('jeu|do')}`,
  `friday|vendredi|freitag|fri|${abbreviated('ven|fr')}`,
  `saturday|samedi|samstag|sonnabend|${abbreviated('sat|sa')}`,
  `sunday|dimanche|sonntag|${abbreviated('sun|dim|so')}`,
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
const WEEKS = '(an?|one|two|three|four|\\d) weeks?';
const COUNTS = ['one', 'two', 'three', 'four'];

function weeksAfter(date: string, count = ''): string {
  return addLocalDays(date, 7 * (Number(count) || COUNTS.indexOf(count) + 1 || 1));
}

function dayOfMonth(today: string, groups: string[]): string | null {
  const day = Number(groups.find(Boolean));
  const { year, month } = partsOf(endOfMonth(today, day < partsOf(today).day ? 1 : 0));
  return realDate(year, month, day);
}

/** Days that chrono-node misreads or lacks, in folded text. The first rule that matches decides. */
export const spokenRules: DayRule[] = [
  [words('day after tomorrow|apres[- ]demain|ue?bermorgen'), (today) => addLocalDays(today, 2)],
  [
    words(
      `${LEAD}the (\\d\\d?)(?:st|nd|rd|th)|(?:le|zum|am) (\\d\\d?)(?:er)?(?=\\.(?! ?\\d)|,|$| au plus)`,
    ),
    dayOfMonth,
  ],
  [
    words(
      '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day),? (\\d\\d?)(?:st|nd|rd|th)|(?:lun|mar|mercre|jeu|vendre|same)di (\\d\\d?)(?=[.,]|$| a )|\\w+(?:tag|woch),? de[nm] (\\d\\d?)',
    ),
    dayOfMonth,
  ],
  [words(`${WEEKS} (?:from now|(?:from )?today)`), (today, [count]) => weeksAfter(today, count)],
  ...WEEKDAYS.map((name, weekday): DayRule => [
    words(`${WEEKS} (?:from|on) (?:${name})|(?:${name}) en huit`),
    (today, [count]) => weeksAfter(comingWeekday(weekday, today), count),
  ]),
  [words('(?:with)?in a fortnight'), (today) => addLocalDays(today, 14)],
  [words('sous huitaine'), (today) => addLocalDays(today, 8)],
  [words("sous quinzaine|(?:dans|sous|d'ici) quinze jours"), (today) => addLocalDays(today, 15)],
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
    words('tomorrow|tmrw|demain|(?<!(?:guten|schonen|heute|am|jeden|gestern) )morgen'),
    (today) => addLocalDays(today, 1),
  ],
  [
    words('week after next|ue?bernachste[nr]? woche'),
    (today) => weeksAfter(weekdayNextWeek(FRIDAY, today)),
  ],
  [
    words(
      '(?:[kc]w|kalenderwoche|(?<=^|in |en |of |by |la )(?:week|semaine)) ?(5[0-3]|[1-4]\\d|0?[1-9])',
    ),
    (today, [week]) => weekdayOfWeek(FRIDAY, Number(week), today),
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
    words(`(?:${END}|^|by |in )q([1-4])`),
    (today, [quarter]) => endOfMonth(today, (3 * Number(quarter) + 12 - partsOf(today).month) % 12),
  ],
  [
    words(`${END}(?:year|annee|jahres)|year[- ]end|jahresende`),
    (today) => endOfMonth(today, 12 - partsOf(today).month),
  ],
  ...MONTHS.flatMap((stem, index): DayRule[] => {
    const month = stem + MONTH_ENDING;
    return [
      [
        words(`(?:mid|middle of|mi|mitte)[ -]${month}`),
        (today) => dateWithoutYear(index + 1, 15, today),
      ],
      [
        words(`(?:early|(?:start|beginning) of|debut|anfang) ${month}`),
        (today) => dateWithoutYear(index + 1, 7, today),
      ],
      [
        words(`${END}${month}|(?:^|(?:in|by|en|d'ici|im|bis) )(?!jan\\b)${month}(?=[.,!]|$)`),
        (today) => endOfMonth(today, (index + 13 - partsOf(today).month) % 12),
      ],
    ];
  }),
  [
    words(
      `(?:later )?today|tonight|this (?:morning|afternoon|evening)|eod|cob|close of business|${END}(?:day|journee|tages)|aujourd'hui|ce (?:matin|soir)|cet apres-midi|dans la journee|heute`,
    ),
    (today) => today,
  ],
  [/^(?:yesterday|hier|gestern)$/, (today) => addLocalDays(today, -1)],
];
