import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import { useRecordLayer } from '@/hooks/use-records';
import type { Pillar } from '@/types/chat-message';

/** What is typed in a pillar's composer. It is still there after leaving the chat or the app. */
export function useUnsentText(pillar: Pillar): [string, Dispatch<SetStateAction<string>>] {
  const { disk } = useRecordLayer();
  const row = `unsent-chat/${pillar}`;
  const [text, setText] = useState('');
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    void disk.read<string>([row]).then(([kept = '']) => {
      setText((typed) => typed || kept);
      setRestored(true);
    });
  }, [disk, row]);

  useEffect(() => {
    // On a full device the text stays on screen all the same.
    if (isRestored) disk.write({ [row]: text }).catch(() => undefined);
  }, [disk, row, text, isRestored]);

  return [text, setText];
}
