import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';

const INLINE_TAG =
  /^(a|abbr|b|cite|code|del|em|font|i|ins|mark|q|s|small|span|strong|sub|sup|time|u|wbr)$/;
const UNSEEN_TAG = /^(script|style|template|figcaption)$/;
const MARKUP = /<\/[a-z][\w:]*>|<(br|hr|img|p)[\s/>]/i;
const CONTROL_CHARACTERS = /[^\P{Cc}\s]|[\u200b\ufeff]/gu;
/** Only the opening of an article is ever shown or matched. */
const READ_CHARACTERS = 20_000;

/** One line of text. Feeds seldom say whether a field is HTML, so by default its look decides. */
export function plainText(text: string, isHtml = MARKUP.test(text)): string {
  const opening = text.slice(0, READ_CHARACTERS);
  return (isHtml ? textOfHtml(opening) : decodeHTMLStrict(opening))
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function textOfHtml(html: string): string {
  let text = '';
  let unseenDepth = 0;
  const passTag = (name: string, step: number): void => {
    if (UNSEEN_TAG.test(name)) unseenDepth += step;
    if (!INLINE_TAG.test(name)) text += ' ';
  };
  new Parser({
    onopentagname: (name) => passTag(name, 1),
    onclosetag: (name) => passTag(name, -1),
    ontext(part) {
      if (unseenDepth === 0) text += part;
    },
  }).end(html);
  return text;
}
