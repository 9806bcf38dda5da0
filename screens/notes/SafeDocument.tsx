import { useImperativeHandle, useLayoutEffect, useRef, useState, type ReactElement } from 'react';

import { sanitizeHtml } from '@/domain/notes/sanitize';
import { useServices } from '@/hooks/use-runtime';
import type { RichEditorHandle, RichEditorProps } from '@/lib/services/rich-editor';

type SafeDocumentProps = Omit<RichEditorProps, 'initialHtml'> & { html: string };

/** The only way into the rich editor: HTML is sanitised going in and coming out. */
export function SafeDocument({ ref, html, onChange, ...rest }: SafeDocumentProps): ReactElement {
  const { RichEditor } = useServices();
  const editor = useRef<RichEditorHandle>(null);
  const [initialHtml] = useState(() => sanitizeHtml(html));
  const shown = useRef(html);
  useImperativeHandle(ref, () => editor.current as RichEditorHandle);

  // Only a restored version or another device's edit is put in. The user's own would move the caret.
  useLayoutEffect(() => {
    if (html !== shown.current) editor.current?.setHtml(sanitizeHtml(html));
    shown.current = html;
  }, [html]);

  return (
    <RichEditor
      ref={editor}
      initialHtml={initialHtml}
      onChange={(typed) => {
        shown.current = sanitizeHtml(typed);
        onChange?.(shown.current);
      }}
      {...rest}
    />
  );
}
