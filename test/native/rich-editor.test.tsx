import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { RichEditor } from '@/lib/device/RichEditor';
import type { RichEditorHandle } from '@/lib/services/rich-editor';

const mockSent = [];

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual<never>('react');
  const { View } = jest.requireActual<never>('react-native');
  return {
    WebView: function WebView({ ref, onLoad, onMessage }) {
      useImperativeHandle(ref, () => ({ postMessage: (text) => mockSent.push(JSON.parse(text)) }));
      return <View testID="page" onLoad={onLoad} onMessage={onMessage} />;
    },
  };
});

const hear = (type, data) =>
  fireEvent(screen.getByTestId('page'), 'message', {
    nativeEvent: { data: JSON.stringify({ type, data }) },
  });

test("speaks pell's protocol, and shows text that arrived before its page had loaded", () => {
  const editor = createRef<RichEditorHandle>();
  const [onChange, onFormats] = [jest.fn(), jest.fn()];
  render(
    <RichEditor
      ref={editor}
      label="Text"
      initialHtml="<p>Old</p>"
      onChange={onChange}
      onFormats={onFormats}
    />,
  );
  editor.current.setHtml('<p>New</p>');
  mockSent.length = 0;
  fireEvent(screen.getByTestId('page'), 'load');
  expect(mockSent.filter(({ name }) => name === 'setHtml')).toMatchObject([{ data: '<p>New</p>' }]);

  editor.current.apply('heading1');
  editor.current.link('https://example.org/');
  expect(mockSent.filter(({ name }) => name === 'result')).toMatchObject([
    { type: 'heading1' },
    { type: 'link', data: { url: 'https://example.org/' } },
  ]);

  hear('CONTENT_CHANGE', '<h1>New</h1>');
  hear('SELECTION_CHANGE', ['heading1', 'justifyLeft', { type: 'fontSize', value: '3' }]);
  expect(onChange).toHaveBeenCalledWith('<h1>New</h1>');
  expect(onFormats).toHaveBeenCalledWith(['heading1']);
});
