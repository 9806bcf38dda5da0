import { addWorkingDays, dateWithoutYear, realDate } from './calendar';
import { LEAD, words, type DayRule } from './rule';

const SLASHED = '(\\d\\d?)/(\\d\\d?)(?:/(\\d{4}|\\d\\d))?';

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
    new RegExp(
      `${LEAD}(\\d\\d?)\\. ?(\\d\\d?)(?!\\d| ?(?:uhr|[ap]m|%|of\\b|mi(?:o|lli)))(?:\\.(\\d{4}|\\d\\d)?)?`,
    ),
    (today, groups) => numericDate(today, ...groups),
  ],
  // French and German put the day first. Their word stays in the phrase, which keeps that known.
  [
    words(`(?:le|au|d'ici|bis|zum|am|\\w+(?:di|tag|woch),?) ${SLASHED}`),
    (today, groups) => numericDate(today, ...groups),
  ],
  [words(`${LEAD}${SLASHED}`), slashedDate],
];
