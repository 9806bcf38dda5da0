import libqp from 'libqp';

import { decodeText } from '../../decode-text';
import { CardList, type RawCard } from './card-list';

const PROPERTY = /^(?:[\w-]+\.)?(FN|N|NICKNAME|EMAIL|ORG|NOTE|TEL)(;(?:"[^"]*"|[^:"])*)?:(.*)$/is;
const QUOTED_PRINTABLE = /^[^:]*quoted-printable/i;
const BOUNDARY = /^\s*(BEGIN|END):\s*VCARD\s*$/i;
/** Where files without a last line break were joined. */
const JOINT = /(?<=^END:VCARD)\ufeff?(?=BEGIN:VCARD)/gim;
/** Version 2.1 writes an assistant's card within the card. */
const AGENT = /^AGENT[^:]*:\s*$/i;

type Properties = Record<string, string[] | undefined>;

interface Line {
  number: number;
  text: string;
}

/** Reads vCard 2.1, 3.0 and 4.0. The libraries for it refuse 2.1, which Android and Outlook write. */
export function readVCards(text: string): CardList {
  const list = new CardList();
  let open: { line: number; properties: Properties } | null = null;
  for (const line of withoutAgents(unfoldedLines(text.replace(JOINT, '\n')))) {
    const boundary = boundaryOf(line);
    if (!boundary) {
      if (open) addProperty(open.properties, line.text);
      continue;
    }
    if (open && boundary === 'END')
      list.add(open.line, cardOf(open.properties), labelOf(open.properties));
    else if (open) list.report(open.line, labelOf(open.properties), 'cutOff');
    open = boundary === 'BEGIN' ? { line: line.number, properties: {} } : null;
  }
  if (open) list.report(open.line, labelOf(open.properties), 'cutOff');
  return list;
}

function boundaryOf({ text }: Line): string | undefined {
  return BOUNDARY.exec(text)?.[1]?.toUpperCase();
}

function* withoutAgents(lines: Iterable<Line>): Generator<Line> {
  let previous = '';
  let isInAgent = false;
  for (const line of lines) {
    isInAgent ||= AGENT.test(previous) && boundaryOf(line) === 'BEGIN';
    if (isInAgent) isInAgent = boundaryOf(line) !== 'END';
    else yield line;
    previous = line.text;
  }
}

function* unfoldedLines(text: string): Generator<Line> {
  let parts: string[] = [];
  let number = 0;
  let isQuotedPrintable = false;
  // An iPhone ends its lines with CR CR LF.
  for (const [index, part] of text.split(/\r{0,2}\n|\r/).entries()) {
    const last = isQuotedPrintable ? (parts.at(-1) ?? '').trimEnd() : '';
    if (last.endsWith('=') && !BOUNDARY.test(part)) {
      parts.splice(-1, 1, last.slice(0, -1), part);
    } else if (/^[ \t]/.test(part) && !BOUNDARY.test(part)) {
      parts.push(part.slice(1));
    } else if (part !== '') {
      yield { number, text: parts.join('') };
      parts = [part];
      number = index + 1;
      isQuotedPrintable = QUOTED_PRINTABLE.test(part);
    }
  }
  yield { number, text: parts.join('') };
}

function addProperty(properties: Properties, line: string): void {
  const [, name, parameters = '', value = ''] = PROPERTY.exec(line) ?? [];
  if (!name) return;
  const text = QUOTED_PRINTABLE.test(parameters)
    ? decodeText(libqp.decode(value), /charset="?([\w-]+)/i.exec(parameters)?.[1])
    : value;
  (properties[name.toUpperCase()] ??= []).push(text);
}

function unescaped(value: string): string {
  return value.replace(/\\([n,;:"\\])/gi, (_, sign: string) => (/n/i.test(sign) ? '\n' : sign));
}

function components(value = ''): string[] {
  return value.split(/(?<!\\);/).map(unescaped);
}

function cardOf({ FN = [], N, NICKNAME = [], EMAIL = [], ORG, NOTE = [] }: Properties): RawCard {
  const [family, given, middle] = components(N?.[0]);
  const names = [
    ...FN.map(unescaped),
    [given, middle, family].join(' '),
    ...NICKNAME.map(unescaped),
  ];
  return {
    name: names.find((name) => name.trim()) ?? '',
    emails: EMAIL.map(unescaped),
    company: components(ORG?.[0])[0] ?? '',
    notes: [...new Set(NOTE)].map(unescaped).join('\n'),
  };
}

function labelOf(properties: Properties): string {
  return cardOf(properties).name || (properties.EMAIL ?? properties.TEL)?.[0] || 'vCard';
}
