/*
 * Anyone can send mail, and email-reply-parser takes more than cubic time on some texts. So each
 * pattern here sees a few short lines at most, and the whole takes linear time.
 */
const LONGEST_ATTRIBUTION = 300;

const QUOTED = /^\s{0,3}>/;
const SEPARATOR =
  /^[-‐—_*=\s]*(original message|reply message|forwarded message|begin forwarded message|(message|mail|e-mail) (d['’]origine|original|transféré)|début du message (transféré|réexpédié)|(ursprüngliche|weitergeleitete|antwort) nachricht|original-?nachricht|anfang der weitergeleiteten nachricht)\s?([-‐—_*=:]+$|-{4})/i;
/** Outlook's apps put this link below the reply and above whatever it answers. */
const OUTLOOK_FOOTER = /\bOutlook\b.{0,30}[<[]https:\/\/aka\.ms\/\w+[>\]]$/;
/** GroupWise: ">>> Ann <ann@example.org> 1/7/2027 10:00 >>>". */
const GROUPWISE = /^>>> [^>].*\d:\d\d.* >>>$/;
const FROM_HEADER = /^\*?(from|de|von|van|da|expéditeur)\s?:/i;
const OTHER_HEADER =
  /^\*?(sent|date|to|subject|envoyé|à|pour|objet|gesendet|datum|an|betreff|verzonden|aan|inviato|a|enviado|para)( el| le)?\s?:/i;

const OPENS_WITH_DATE = /^[-\s]*(on|le|am|el|il|em|op|den)\s.{0,40}\d/i;
const ENDS_WITH_WROTE =
  /\s(wrote|writes|a\s+écrit|schrieb|geschrieben|escribió|ha scritto|escreveu)\s?:?[-\s]*$/i;
const WROTE_THEN_NAME = /\s(schrieb|schreef|skrev)\s.+:$/;
const QUOTING = /^(quoting|zitat von) .+:$/i;
const DATE = /\d{4}|\d[./]\d\d?[./]\d\d/;
const ADDRESS = /\S@\S/;
const CLOCK_TIME = /\d:\d\d/;

/** "On 7 January 2027, Jonas wrote:", in any language where a quotation follows. */
function isAttribution(lines: string[], isAboveQuotation: boolean): boolean {
  const [first = '', ...wrapped] = lines;
  const text = lines.join(' ');
  if (text.length > LONGEST_ATTRIBUTION || lines.includes('')) return false;
  const saysWrote = [ENDS_WITH_WROTE, WROTE_THEN_NAME, QUOTING].some((form) => form.test(text));
  if (saysWrote && OPENS_WITH_DATE.test(first) && DATE.test(text))
    return !wrapped.some((line) => OPENS_WITH_DATE.test(line));
  if (!/[-:：>]$/.test(text)) return false;
  if (saysWrote && wrapped.length === 0) return isAboveQuotation || ADDRESS.test(text);
  if (!isAboveQuotation || !DATE.test(text) || !(ADDRESS.test(text) || CLOCK_TIME.test(text)))
    return false;
  // One that is whole without its first line must not take that line of the reply with it.
  return WROTE_THEN_NAME.test(`${first}:`) || (DATE.test(first) && !isAttribution(wrapped, true));
}

function startsEarlierMail([line = '', ...following]: string[]): boolean {
  if (line.length > LONGEST_ATTRIBUTION) return false;
  if ([SEPARATOR, OUTLOOK_FOOTER, GROUPWISE].some((form) => form.test(line))) return true;
  const isHeader = (text: string): boolean => FROM_HEADER.test(text) || OTHER_HEADER.test(text);
  if (!isHeader(line)) return false;
  const headers = [line, ...following.filter(Boolean).slice(0, 4)].filter(isHeader);
  const opensWithSender = [line, ...following.slice(0, 2)].some((text) => FROM_HEADER.test(text));
  const namesAddress = headers.some((text) => FROM_HEADER.test(text) && ADDRESS.test(text));
  return opensWithSender && headers.length >= (namesAddress ? 2 : 3);
}

/** What the sender wrote: replies between quoted lines and the signature stay. */
export function withoutQuotation(text: string): string {
  const original = text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\t\n]/gu, '')
    .split('\n');
  const lines = original.map((line) => line.trim());
  const isQuotedFrom = (index: number): boolean =>
    QUOTED.test(lines.slice(index, index + 4).find(Boolean) ?? '');

  const kept: string[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = original[index] ?? '';
    if (startsEarlierMail(lines.slice(index, index + 9))) break;
    if (QUOTED.test(line)) continue;
    const length = [1, 2, 3].find((count) =>
      isAttribution(lines.slice(index, index + count), isQuotedFrom(index + count)),
    );
    if (!length) kept.push(lines[index] ? line : '');
    else if (isQuotedFrom(index + length)) index += length - 1;
    else break;
  }
  while (kept.length > 0 && /^[-_=\s]*$/.test(kept[kept.length - 1] ?? '')) kept.pop();
  return kept
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
