import type { RecordOf } from '@/types/records';

import type { Query } from './query';
import type { Ranked } from './rank';
import { excerpt, locate } from './snippet';
import { searchableOf, type ResultType, type SearchedCollection } from './sources';

/** A title whose match comes after this many characters is shown from near the match. */
const TITLE_IN_VIEW = 50;

export interface SearchHit extends Ranked {
  collection: SearchedCollection;
  id: string;
  type: ResultType;
  title: string;
  snippet: string;
  author?: string;
  /** Which of the record's texts the snippet is from, such as the section of a brief. */
  part: number;
}

export interface Match {
  collection: SearchedCollection;
  record: RecordOf<SearchedCollection>;
  score: number;
}

export function hitOf(query: Query, { collection, record, score }: Match): SearchHit {
  const { title, parts, ...rest } = searchableOf(collection, record);
  const { part, start } = locate(query, parts) ?? { part: 0, start: 0 };
  const snippet = excerpt(parts[part] ?? '', start);
  const inTitle = locate(query, [title])?.start ?? 0;
  const shownTitle = excerpt(title, inTitle > TITLE_IN_VIEW ? inTitle : 0);
  return { ...rest, collection, id: record.id, title: shownTitle, snippet, part, score };
}
