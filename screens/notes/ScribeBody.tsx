import { useRef, useState, type ReactElement } from 'react';

import { useText } from '@/hooks/use-text';
import { openLink } from '@/lib/open-link';
import type { RichEditorHandle, TextFormat } from '@/lib/services/rich-editor';
import { showToast } from '@/lib/toast';

import { FormatBar } from './FormatBar';
import { LinkSheet } from './LinkSheet';
import { SafeDocument } from './SafeDocument';

interface ScribeBodyProps {
  body: string;
  reveal: string | undefined;
  onChange: (html: string) => void;
}

export function ScribeBody({ body, reveal, onChange }: ScribeBodyProps): ReactElement {
  const t = useText();
  const editor = useRef<RichEditorHandle>(null);
  const [active, setActive] = useState<TextFormat[]>([]);
  const [isLinking, setIsLinking] = useState(false);

  function toggle(format: TextFormat): void {
    const endsHeading = format.startsWith('heading') && active.includes(format);
    editor.current?.apply(endsHeading ? 'paragraph' : format);
  }

  function link(url: string): void {
    setIsLinking(false);
    // The editor can take the focus back only once the sheet has gone.
    setTimeout(() => editor.current?.link(url));
  }

  /** A tap on a link may only be meant to place the caret. */
  function offerLink(url: string): void {
    showToast({
      message: url,
      action: { label: t('notes.link.open'), onPress: () => openLink(url) },
    });
  }

  return (
    <>
      <SafeDocument
        ref={editor}
        label={t('notes.text')}
        placeholder={t('notes.scribe.placeholder')}
        html={body}
        reveal={reveal}
        onChange={onChange}
        onLinkPress={offerLink}
        onFormats={setActive}
      />
      <FormatBar active={active} onToggle={toggle} onLink={() => setIsLinking(true)} />
      {isLinking && <LinkSheet onLink={link} onClose={() => setIsLinking(false)} />}
    </>
  );
}
