import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { Button } from '@/components/Button';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/use-text';
import type { ChatMessage } from '@/types/chat-message';

import { Question } from './Question';
import { Reply } from './Reply';

const PAGE = 20;

interface ThreadProps {
  messages: ChatMessage[];
  /** The message to open at, instead of the end. */
  soughtId?: string;
  onRetry: () => void;
}

export function Thread({ messages, soughtId, onRetry }: ThreadProps): ReactElement {
  const t = useText();
  const scroller = useRef<ScrollView>(null);
  const reader = useRef({ followsEnd: !soughtId, offset: 0, replyId: '' });
  const [pages, setPages] = useState(1);
  const sought = messages.findIndex(({ id }) => id === soughtId);
  const first = Math.max(0, (sought < 0 ? messages.length : sought) - pages * PAGE);
  const last = messages.at(-1);

  function noteScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const isAtEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < space.xxl;
    if (isAtEnd || contentOffset.y < reader.current.offset) reader.current.followsEnd = isAtEnd;
    reader.current.offset = contentOffset.y;
  }

  /** A new reply comes into view and stays there, unless the reader scrolls back. */
  function keepUp(): void {
    if (last?.status === 'writing' && last.id !== reader.current.replyId)
      reader.current = { ...reader.current, followsEnd: true, replyId: last.id };
    if (reader.current.followsEnd) scroller.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
      onLayout={keepUp}
      onContentSizeChange={keepUp}
      contentContainerStyle={styles.thread}
    >
      {first > 0 && (
        <Button kind="quiet" label={t('chat.showEarlier')} onPress={() => setPages(pages + 1)} />
      )}
      {messages.slice(first).map((message) => (
        <View
          key={message.id}
          onLayout={
            message.id === soughtId
              ? ({ nativeEvent }) =>
                  scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false })
              : undefined
          }
        >
          {message.role === 'user' ? (
            <Question message={message} />
          ) : (
            <Reply message={message} onRetry={message === last ? onRetry : undefined} />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  thread: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.xs },
});
