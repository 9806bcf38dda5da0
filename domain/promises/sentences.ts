/** Mail clients wrap at about 72 characters. A shorter line ended where its writer ended it. */
const WRAPPED_LINE = 55;
const LIST_MARK = /^(?:[-*•]|\d\d?[.)])\s+/;
const SENTENCE_END = /(?<=[.!?…]["”»)]?)\s+(?![?!»])/;
const ABBREVIATION =
  /(?:^|[\s.(])(?:\p{L}|mrs?|ms|dr|prof|st|vs|etc|approx|inc|ltd|mme|mlle|env|hr|fr|nr|bzw|ca|ggf|inkl|evtl|usw|bzgl)\.$/iu;
const SHORT_MONTH = /\b(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\.$/i;
const ORDINAL = /(?:^|\s)\d\d?\.$/;
const AFTER_ORDINAL = /^(?:\d|Jan|Feb|Mär|Apr|Mai\b|Ju[nl]|Aug|Sep|Okt|Nov|Dez|Quartal)/;

function paragraphsOf(text: string): string[] {
  const paragraphs: string[][] = [];
  let previous = '';
  for (const line of text.split(/\r\n?|\n/).map((untrimmed) => untrimmed.trim())) {
    const own = line.startsWith('>') ? '' : line;
    const goesOn =
      previous.length >= WRAPPED_LINE || (/[^,]$/.test(previous) && /^\p{Ll}/u.test(own));
    if (own && goesOn && !LIST_MARK.test(own)) paragraphs.at(-1)?.push(own);
    else if (own) paragraphs.push([own.replace(LIST_MARK, '')]);
    previous = own;
  }
  return paragraphs.map((lines) => lines.join(' ').replace(/\s+/g, ' '));
}

/** A full stop also ends "Dr." and the numbers of "bis 15. Januar". */
function runsOn(before: string, after: string): boolean {
  const ending = before.slice(-10);
  return (
    ABBREVIATION.test(ending) ||
    (SHORT_MONTH.test(ending) && /^\d/.test(after)) ||
    (ORDINAL.test(ending) && AFTER_ORDINAL.test(after)) ||
    (/\d\.$/.test(ending) && /^\p{Ll}/u.test(after))
  );
}

/** The sentences of a mail or note, each on one line. Quoted lines are left out. */
export function sentencesOf(text: string): string[] {
  return paragraphsOf(text).flatMap((paragraph) => {
    const sentences: string[][] = [];
    for (const piece of paragraph.split(SENTENCE_END)) {
      const current = sentences.at(-1);
      if (current && runsOn(current.at(-1) ?? '', piece)) current.push(piece);
      else sentences.push([piece]);
    }
    return sentences.map((pieces) => pieces.join(' '));
  });
}
