import { escapeAttrValue, FilterXSS, friendlyAttrValue } from 'xss';

const PLAIN_TAGS = 'p div br h1 h2 h3 b strong i em u ul ol li blockquote'.split(' ');

const filter = new FilterXSS({
  allowList: { ...Object.fromEntries(PLAIN_TAGS.map((tag) => [tag, []])), a: ['href'] },
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style'],
  safeAttrValue(_tag, _name, value) {
    const address = friendlyAttrValue(value);
    return /^https?:\/\//i.test(address) ? escapeAttrValue(address) : '';
  },
});

/** Keeps the text, Scribe's formats and links to the web. Nothing that remains can run or load. */
export function sanitizeHtml(html: string): string {
  return filter.process(html);
}
