import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import { colors } from '@/constants/theme';
import {
  documentCss,
  textFormats,
  type RichEditorProps,
  type TextFormat,
} from '@/lib/services/rich-editor';

type Command = [name: string, value?: string];

/** The commands that the phone's editor gives its web view, so both write the same HTML. */
const commands: Record<TextFormat | 'paragraph', Command> = {
  heading1: ['formatBlock', 'h1'],
  heading2: ['formatBlock', 'h2'],
  paragraph: ['formatBlock', 'p'],
  bold: ['bold'],
  italic: ['italic'],
  unorderedList: ['insertUnorderedList'],
  orderedList: ['insertOrderedList'],
};

const css = `${documentCss('.document')}
  .document { flex: 1 1 0; overflow-y: auto; outline: none; }
  .document:empty::before { content: attr(aria-placeholder); color: ${colors.muted}; }`;

function isActive(format: TextFormat): boolean {
  const [name, value] = commands[format];
  return value ? document.queryCommandValue(name) === value : document.queryCommandState(name);
}

function selectWord(editor: HTMLElement, word: string): void {
  const texts = document.createTreeWalker(editor, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const start = node.textContent?.indexOf(word) ?? -1;
    if (start < 0) continue;
    getSelection()?.setBaseAndExtent(node, start, node, start + word.length);
    return node.parentElement?.scrollIntoView({ block: 'center' });
  }
}

export function RichEditor({
  ref,
  label,
  initialHtml,
  placeholder,
  readOnly,
  reveal,
  onChange,
  onLinkPress,
  onFormats,
}: RichEditorProps): ReactElement {
  const editor = useRef<HTMLDivElement>(null);
  /** Toolbar buttons and the link sheet take the selection away. */
  const lastRange = useRef<Range>(null);
  const [content] = useState({ __html: initialHtml });

  const holdsSelection = (): boolean =>
    editor.current?.contains(getSelection()?.anchorNode ?? null) ?? false;

  function run([name, value]: Command): void {
    if (lastRange.current && !holdsSelection()) {
      getSelection()?.removeAllRanges();
      getSelection()?.addRange(lastRange.current);
    }
    editor.current?.focus();
    document.execCommand(name, false, value);
    onFormats?.(textFormats.filter(isActive));
  }

  useImperativeHandle(ref, () => ({
    setHtml(html) {
      if (editor.current) editor.current.innerHTML = html;
    },
    apply: (format) => run(commands[format]),
    link: (url) => run(['createLink', url]),
  }));

  const followSelection = useEffectEvent(() => {
    if (!holdsSelection()) return;
    lastRange.current = getSelection()?.getRangeAt(0).cloneRange() ?? null;
    onFormats?.(textFormats.filter(isActive));
  });
  useEffect(() => {
    const listener = (): void => followSelection();
    document.execCommand('defaultParagraphSeparator', false, 'p');
    document.addEventListener('selectionchange', listener);
    return () => document.removeEventListener('selectionchange', listener);
  }, []);
  useEffect(() => {
    if (editor.current && reveal) selectWord(editor.current, reveal);
  }, [reveal]);

  return (
    <>
      <style>{css}</style>
      <div
        ref={editor}
        role="textbox"
        tabIndex={0}
        aria-multiline
        aria-label={label}
        aria-placeholder={placeholder}
        aria-readonly={readOnly}
        className="document"
        contentEditable={!readOnly}
        dangerouslySetInnerHTML={content}
        onInput={({ currentTarget }) => onChange?.(currentTarget.innerHTML)}
        onClick={(event) => {
          event.preventDefault();
          const url = (event.target as Element).closest('a')?.getAttribute('href');
          if (url) onLinkPress?.(url);
        }}
        onPaste={(event) => {
          event.preventDefault();
          run(['insertText', event.clipboardData.getData('text/plain')]);
        }}
      />
    </>
  );
}
