import type { HtmlToTextOptions } from 'html-to-text';

const options: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'a[href^="mailto:"]', format: 'anchor', options: { ignoreHref: true } },
    ...['img', 'title', '[style*="display:none"]', '[style*="display: none"]'].map((selector) => ({
      selector,
      format: 'skip',
    })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
    // Mail uses tables for layout.
    ...['td', 'th'].map((selector) => ({ selector, format: 'block' })),
  ],
};

let converter: Promise<(html: string) => string> | undefined;

export async function htmlToText(html: string): Promise<string> {
  converter ??= import('html-to-text').then(({ compile }) => compile(options));
  return (await converter)(html);
}
