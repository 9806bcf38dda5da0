/** Without line breaks or other control characters, so also safe in a mail header. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
