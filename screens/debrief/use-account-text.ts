import { useState } from 'react';

import { useRecord, useRecordLayer } from '@/hooks/use-records';
import { debriefLimits } from '@/types/debrief';
import type { RecordPatch } from '@/types/records';

interface AccountText {
  text: string;
  isTooLong: boolean;
  type: (text: string) => void;
  append: (phrase: string) => void;
  setContactIds: (contactIds: string[]) => void;
}

/** Keeps every word in the record. What is over the limit stays on the screen, to be shortened. */
export function useAccountText(id: string, meetingId: string | null): AccountText {
  const records = useRecordLayer();
  const stored = useRecord('debriefs', id)?.text ?? '';
  const [overlong, setOverlong] = useState<string | null>(null);

  function keep(patch: RecordPatch<'debriefs'>): void {
    const before = records.get('debriefs', id);
    // "Tomorrow" counts from the first words, however much later the account is finished.
    const writtenAt = before?.text ? before.writtenAt : Date.now();
    if (before) records.update('debriefs', id, { writtenAt, ...patch });
    else records.create('debriefs', { meetingId, text: '', writtenAt, ...patch }, id);
  }

  function type(text: string): void {
    setOverlong(text.length > debriefLimits.characters ? text : null);
    keep({ text: text.slice(0, debriefLimits.characters) });
  }

  return {
    text: overlong ?? stored,
    isTooLong: overlong !== null,
    type,
    append: (phrase) =>
      type(`${overlong ?? records.get('debriefs', id)?.text ?? ''}\n\n${phrase}`.trimStart()),
    setContactIds: (contactIds) => keep({ contactIds }),
  };
}
