import type { Ref } from 'react';

import { colors, typeScale } from '@/constants/theme';

export const textFormats = [
  'heading1',
  'heading2',
  'bold',
  'italic',
  'unorderedList',
  'orderedList',
] as const;
export type TextFormat = (typeof textFormats)[number];

export interface RichEditorHandle {
  /** Replaces the content, without a call to `onChange`. */
  setHtml: (html: string) => void;
  /** Switches emphasis or a list on or off at the selection, or sets its kind of block. */
  apply: (format: TextFormat | 'paragraph') => void;
  /** Links the selection, or inserts the address when nothing is selected. */
  link: (url: string) => void;
}

/** An editor that fills its parent and scrolls by itself. It shows HTML as it is given. */
export interface RichEditorProps {
  ref?: Ref<RichEditorHandle>;
  label: string;
  initialHtml: string;
  placeholder?: string;
  readOnly?: boolean;
  /** A word to select and scroll to on opening. */
  reveal?: string;
  onChange?: (html: string) => void;
  onLinkPress?: (url: string) => void;
  /** The formats at the selection. */
  onFormats?: (formats: TextFormat[]) => void;
}

/** How a document looks, as CSS for the element that `selector` names. */
export function documentCss(selector: string): string {
  const { reading, title } = typeScale;
  return `
    ${selector} { padding: 0; color: ${colors.text}; caret-color: ${colors.gold};
      font: ${reading.fontSize}px/1.5 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
    ${selector} ::selection { color: ${colors.onGold}; background: ${colors.gold}; }
    ${selector} h1 { margin: 0.6em 0 0.3em; font-size: ${title.fontSize}px; line-height: 1.2; }
    ${selector} h2 { margin: 0.7em 0 0.3em; font-size: 1.1em; line-height: 1.25; }
    ${selector} :is(p, ul, ol) { margin: 0 0 0.6em; }
    ${selector} :is(ul, ol) { padding-left: 1.5em; }
    ${selector} > :first-child { margin-top: 0; }
    ${selector} a, ${selector} li::marker { color: ${colors.gold}; }
  `;
}
