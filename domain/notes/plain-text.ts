import { Parser } from 'htmlparser2';

import type { Note } from '@/types/note';

const BLOCKS = /^(p|div|br|h[1-6]|ul|ol|li|blockquote|pre|tr)$/;
const UNSEEN = /^(script|style)$/;
const HEADING_CHARACTERS = 80;

type NoteBody = Pick<Note, 'kind' | 'body'>;

/** The body as plain text, without the title. */
export function noteText({ kind, body }: NoteBody): string {
  return kind === 'memo' ? body : textOfHtml(body, { withLinks: false });
}

/** The whole note as plain text, with the address of each link. */
export function sharedText({ kind, title, body }: NoteBody & Pick<Note, 'title'>): string {
  const text = kind === 'memo' ? body : textOfHtml(body, { withLinks: true });
  return [title.trim(), text].filter(Boolean).join('\n\n');
}

/** What a note is listed under: its title, or else its first line. `text` is what remains. */
export function noteOutline(note: NoteBody & Pick<Note, 'title'>): { title: string; text: string } {
  const text = noteText(note).trim();
  if (note.title.trim()) return { title: note.title, text };
  const [line = ''] = text.split('\n', 1);
  if (line.length <= HEADING_CHARACTERS)
    return { title: line, text: text.slice(line.length).trimStart() };
  return { title: `${line.slice(0, HEADING_CHARACTERS).replace(/\s+\S*$/, '')}…`, text };
}

function textOfHtml(html: string, { withLinks }: { withLinks: boolean }): string {
  const lines: string[] = [];
  const lists: { isNumbered: boolean; items: number }[] = [];
  let line = '';
  let href = '';
  let isUnseen = false;

  const endLine = (): void => {
    if (line.trim()) lines.push(line.trim());
    line = '';
  };
  new Parser({
    onopentag(tag, attributes) {
      if (BLOCKS.test(tag)) endLine();
      isUnseen = UNSEEN.test(tag);
      if (tag === 'a') href = attributes.href ?? '';
      if (tag === 'ul' || tag === 'ol') lists.push({ isNumbered: tag === 'ol', items: 0 });
      const list = lists.at(-1);
      if (tag === 'li') line = list?.isNumbered ? `${++list.items}. ` : '• ';
    },
    ontext(text) {
      if (!isUnseen) line += text.replace(/[\n\u00a0]/g, ' ');
    },
    onclosetag(tag) {
      isUnseen = false;
      if (tag === 'a' && withLinks && !line.endsWith(href)) line += ` (${href})`;
      if (tag === 'ul' || tag === 'ol') lists.pop();
      if (BLOCKS.test(tag)) endLine();
    },
    onend: endLine,
  }).end(html);
  return lines.join('\n');
}
