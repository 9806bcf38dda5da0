import { useState } from 'react';

import { noteText } from '@/domain/notes/plain-text';
import { parseQuery } from '@/domain/search/query';
import { locate, type Span } from '@/domain/search/snippet';
import { useProfile } from '@/hooks/use-profile';
import type { Note } from '@/types/note';

export type FoundWord = Span & { word: string };

/** Where the search that opened the note matched, as the note was at that moment. */
export function useFoundWord(note: Note | undefined, find: string | undefined): FoundWord | null {
  const { locale } = useProfile();
  const [found] = useState(() => {
    if (!note || !find) return null;
    const text = noteText(note);
    const span = locate(parseQuery(find, locale), [text]);
    return span && { ...span, word: text.slice(span.start, span.end) };
  });
  return found;
}
