/** At most `most` characters, cut at a word where one is near, and marked with an ellipsis. */
export function shorten(text: string, most: number): string {
  if (text.length <= most) return text;
  return `${text.slice(0, most - 1).replace(/ \S{0,30}$|[\ud800-\udbff]$/, '')}…`;
}
