import type { RecordOf } from '@/types/records';

import type { Query } from './query';
import type { Ranked } from './rank';
import { excerpt, locate } from './snippet';
import { searchableOf, type ResultType, type SearchedCollection } from './sources';

export interface SearchHit extends Ranked {
  collection: SearchedCollection;
  id: string;
  type: ResultType;
  title: string;
  snippet: string;
  /** Which of the record's texts the snippet is from, such as the section of a brief. */
  part: number;
}

export interface Match {
  collection: SearchedCollection;
  record: RecordOf<SearchedCollection>;
  score: number;
}

export function hitOf(query: Query, { collection, record, score }: Match): SearchHit {
  const { type, title, parts, at } = searchableOf(collection, record);
  const { part, start } = locate(query, parts) ?? { part: 0, start: 0 };
  const snippet = excerpt(parts[part] ?? '', start);
  return { collection, id: record.id, type, title, snippet, part, at, score };
}
