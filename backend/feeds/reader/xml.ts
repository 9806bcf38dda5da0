import { Parser } from 'htmlparser2';

export interface XmlElement {
  /** In lower case, with its prefix. */
  name: string;
  /** Names in lower case. */
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** What it holds, with the bare tags of its children. */
  content: string;
}

/** Far deeper than any real file. The parser slows down with depth, so it stops there. */
const MAX_DEPTH = 500;

/** Reads XML as it is found on the web, where a strict parser would refuse a whole file. */
export function parseXml(text: string): XmlElement {
  const document: XmlElement = { name: '', attributes: {}, children: [], content: '' };
  const ancestors: XmlElement[] = [];
  let open = document;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const element = { name, attributes, children: [], content: '' };
        open.children.push(element);
        if (ancestors.push(open) > MAX_DEPTH) parser.pause();
        open = element;
      },
      ontext(part) {
        open.content += part;
      },
      onclosetag(name) {
        const { content } = open;
        open = ancestors.pop() ?? document;
        open.content += `<${name}>${content}</${name}>`;
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  parser.end(text);
  return document;
}

export function localName({ name }: XmlElement): string {
  return name.slice(name.indexOf(':') + 1);
}

/** The elements at any depth that have one of these local names, in file order. */
export function findAll(
  parent: XmlElement,
  names: readonly string[],
  found: XmlElement[] = [],
): XmlElement[] {
  for (const child of parent.children) {
    if (names.includes(localName(child))) found.push(child);
    findAll(child, names, found);
  }
  return found;
}
