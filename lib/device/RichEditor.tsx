import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RichEditor as PellEditor } from 'react-native-pell-rich-editor';

import { colors } from '@/constants/theme';

import { documentCss, textFormats, type RichEditorProps } from '../services/rich-editor';

const editorStyle = {
  backgroundColor: 'transparent',
  color: colors.text,
  caretColor: colors.gold,
  placeholderColor: colors.muted,
  cssText: documentCss('#content'),
};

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
  const pell = useRef<PellEditor>(null);
  /** The web view takes nothing before it has loaded, and the system may reload it. */
  const content = useRef(initialHtml);

  useImperativeHandle(ref, () => ({
    setHtml(html) {
      content.current = html;
      pell.current?.setContentHTML(html);
    },
    apply(format) {
      pell.current?.focusContentEditor();
      pell.current?.sendAction(format, 'result');
    },
    link: (url) => pell.current?.insertLink('', url),
  }));

  function prepare(): void {
    pell.current?.setContentHTML(content.current);
    pell.current?.registerToolbar((active) =>
      onFormats?.(textFormats.filter((format) => active.includes(format))),
    );
    pell.current?.commandDOM(`$('#content').setAttribute('aria-label', ${JSON.stringify(label)})`);
    if (reveal)
      pell.current?.command(
        `window.find(${JSON.stringify(reveal)}, true) &&
          $.getSelection().anchorNode.parentElement.scrollIntoView({ block: 'center' })`,
      );
  }

  return (
    <PellEditor
      ref={pell}
      autoCorrect
      pasteAsPlainText
      scrollEnabled
      autoCapitalize="sentences"
      defaultParagraphSeparator="p"
      useContainer={false}
      disabled={readOnly}
      placeholder={placeholder}
      editorStyle={editorStyle}
      editorInitializedCallback={prepare}
      onChange={(html) => {
        content.current = html;
        onChange?.(html);
      }}
      onLink={onLinkPress}
      style={styles.editor}
    />
  );
}

const styles = StyleSheet.create({ editor: { flex: 1 } });
