const NOT_FOR_THE_EAR = [
  /<\/?[a-z][^<>]*>/giu,
  /\b(?:https?:\/\/|www\.|mailto:)[^\s)\]]+/giu,
  /[^\s@(<]+@[^\s@)>]+\.\p{L}{2,}/gu,
  /[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\p{Cc}]|\uFE0F|\u200D/gu,
  /[*_`#~^[\]{}\\"“”„«»]/gu,
  /[(<]\s*[)>]/gu,
];
const MAIL_PREFIXES = /^(?:\s*(?:(?:re|aw|wg|tr|fwd?)\s*:|\[ext(?:ern\w*)?\]))+/iu;
const LONGEST_READ = 2_000;

/** Text from a record, without addresses, markup or closing punctuation, cut at a word. */
export function speakable(text: string, longest: number): string {
  const plain = NOT_FOR_THE_EAR.reduce(
    (rest, pattern) => rest.replace(pattern, ' '),
    text.slice(0, LONGEST_READ).replaceAll(' <> ', ' & '),
  )
    .replace(/\s+/gu, ' ')
    .replace(/ ?\| ?/gu, ', ')
    .replace(/ ([,.])/gu, '$1')
    .trim();
  const cut = plain.length > longest ? plain.slice(0, longest + 1).replace(/ \S*$/u, '') : plain;
  return cut.replace(/^[\s,.:;–—-]+(?!\d)|[\s,.:;…–—-]+$/gu, '');
}

export function withoutMailPrefixes(subject: string): string {
  return subject.replace(MAIL_PREFIXES, '');
}

/** A template's full stop gives way to the mark that the inserted text ends with. */
export function withSingleStops(sentence: string): string {
  return sentence.replace(/(\.|[?!](?:\s?[”“»])?)\.+/gu, '$1');
}
