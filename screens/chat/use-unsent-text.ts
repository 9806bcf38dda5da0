import { useEffect, useState } from 'react';

import { useRecordLayer } from '@/hooks/use-records';
import type { Pillar } from '@/types/chat-message';

interface UnsentText {
  text: string;
  setText: (text: string) => void;
  append: (phrase: string) => void;
  /** Empties the field, and puts the text back if `stored` rejects. */
  handOver: (stored: Promise<void>) => Promise<void>;
}

function joined(...texts: (string | undefined)[]): string {
  return texts.filter(Boolean).join(' ');
}

/** What is typed in a pillar's composer. It stays on the device until the server has it. */
export function useUnsentText(pillar: Pillar): UnsentText {
  const { disk } = useRecordLayer();
  const typedRow = `unsent-chat/${pillar}`;
  const sendingRow = `${typedRow}-sending`;
  const [text, setText] = useState('');
  const [sending, setSending] = useState('');
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    void disk.read<string>([sendingRow, typedRow]).then((kept) => {
      setText((typed) => typed || joined(...kept));
      setRestored(true);
    });
  }, [disk, sendingRow, typedRow]);

  useEffect(() => {
    // On a full device the text stays on screen all the same.
    if (isRestored) disk.write({ [typedRow]: text, [sendingRow]: sending }).catch(() => undefined);
  }, [disk, typedRow, sendingRow, text, sending, isRestored]);

  async function handOver(stored: Promise<void>): Promise<void> {
    setSending(text);
    setText('');
    try {
      await stored;
      // The chat may have been closed by now, and then no effect runs.
      disk.remove([sendingRow]).catch(() => undefined);
    } catch (error) {
      setText((typedSince) => joined(text, typedSince));
      throw error;
    } finally {
      setSending('');
    }
  }

  return {
    text,
    setText,
    handOver,
    append: (phrase) => setText((typed) => joined(typed.trimEnd(), phrase)),
  };
}
