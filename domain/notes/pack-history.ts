import type { Note, NoteVersion } from '@/types/note';

/** A paragraph's text, or its place in the next newer version. */
type Part = string | number;

export type PackedNote = Omit<Note, 'versions'> & {
  versions: (Omit<NoteVersion, 'body'> & { parts: Part[] })[];
};

function paragraphsOf(body: string): string[] {
  return body.split(/(?=\n|<(?:p|div|li|h\d|br)\b)/);
}

/** Versions share most of their paragraphs, so a packed one holds only those that it alone has. */
export function packHistory(note: Note): PackedNote {
  const versions = note.versions.map(({ body, ...version }, age) => {
    const newer = paragraphsOf((note.versions[age - 1] ?? note).body);
    const places = new Map(newer.map((paragraph, place) => [paragraph, place]));
    return { ...version, parts: paragraphsOf(body).map((text) => places.get(text) ?? text) };
  });
  return { ...note, versions };
}

export function unpackHistory(note: PackedNote): Note {
  let paragraphs: string[] | undefined;
  const versions = note.versions.map(({ parts, ...version }) => {
    const newer = paragraphs ?? paragraphsOf(note.body);
    paragraphs = parts.map((part) => (typeof part === 'string' ? part : (newer[part] ?? '')));
    return { body: paragraphs.join(''), ...version };
  });
  return { ...note, versions };
}
