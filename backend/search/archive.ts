import { randomUUID } from 'node:crypto';

import { HOUR } from '@/constants/time';
import { chunk, groupBy } from '@/domain/lists';
import type { SearchedCollection } from '@/domain/search/sources';

import { pack, unpack } from '../packing';
import type { UserScope } from '../records/user-scope';
import type { Entry, Listing } from './entries';
import { withEntries, type TermRow } from './postings';

const PAGES = 'searchPages';
/** Small, since a result needs one listing of its page. */
const LISTINGS_PER_PAGE = 250;
/** Pages grow with the index up to Firestore's limit, so that a query reads few at any size. */
const TERM_PAGES = 80;
const PAGE_BYTES = { least: 30_000, most: 900_000 };
const PAGES_PER_WRITE = { terms: 8, listings: 100 };

/** An inverted index in pages that never change. Adding to it writes a new one. */
export interface Archive {
  id: string;
  generation: number;
  writtenAt: number;
  /** The term that each page of terms starts with. */
  firstTerms: string[];
  /** How many records it lists of each collection, in their order. */
  sizes: { collection: SearchedCollection; size: number }[];
}

export const emptyArchive: Archive = {
  id: '',
  generation: 0,
  writtenAt: 0,
  firstTerms: [],
  sizes: [],
};

export function sizeOf({ sizes }: Archive): number {
  return sizes.reduce((sum, { size }) => sum + size, 0);
}

/** The pages that hold the terms with any of these beginnings. */
export async function readTermRows(
  user: UserScope,
  archive: Archive,
  beginnings: string[],
): Promise<TermRow[]> {
  const pages = archive.firstTerms.flatMap((first, page) => {
    const next = archive.firstTerms[page + 1];
    const holds = (start: string): boolean =>
      first.startsWith(start) || (first < start && (next === undefined || start < next));
    return beginnings.some(holds) ? page : [];
  });
  return (await readPages<TermRow>(user, archive, 'terms', pages)).flat();
}

export async function readListings(
  user: UserScope,
  archive: Archive,
  numbers: number[],
): Promise<Listing[]> {
  const pageOf = (number: number): number => Math.floor(number / LISTINGS_PER_PAGE);
  const wanted = [...new Set(numbers.map(pageOf))];
  const pages = await readPages<Listing>(user, archive, 'listings', wanted);
  const byPage = new Map(wanted.map((page, index) => [page, pages[index]]));
  return numbers.flatMap(
    (number) => byPage.get(pageOf(number))?.[number % LISTINGS_PER_PAGE] ?? [],
  );
}

/** Writes the archive that follows `before`. It counts once the head points to it. */
export async function extendArchive(
  user: UserScope,
  before: Archive,
  entries: Entry[],
): Promise<Archive> {
  const [listings, rows] = await Promise.all([
    readListings(user, before, [...Array(sizeOf(before)).keys()]),
    readTermRows(user, before, ['']),
  ]);
  const index = withEntries({ listings, rows }, entries);
  const termPages = paginate(index.rows);
  const archive: Archive = {
    id: randomUUID(),
    generation: before.generation + 1,
    writtenAt: user.server.now(),
    firstTerms: termPages.map(([[term]]) => term),
    sizes: Array.from(
      groupBy(index.listings, ({ collection }) => collection),
      ([collection, { length }]) => ({ collection, size: length }),
    ),
  };
  await Promise.all([
    writePages(user, archive, 'terms', termPages),
    writePages(user, archive, 'listings', chunk(index.listings, LISTINGS_PER_PAGE)),
  ]);
  return archive;
}

/** Replaced pages are not removed at once, since a query may still be reading them. */
export async function removeEarlierPages(
  user: UserScope,
  { generation, writtenAt }: Archive,
): Promise<void> {
  if (user.server.now() - writtenAt < HOUR) return;
  const earlier = user.privateCollection(PAGES).where('generation', '<', generation);
  const { docs } = await earlier.select().get();
  await user.deletePrivate(docs);
}

function paginate(rows: TermRow[]): [TermRow, ...TermRow[]][] {
  const sized = rows.map((row) => ({ row, bytes: Buffer.byteLength(JSON.stringify(row)) }));
  const total = sized.reduce((sum, { bytes }) => sum + bytes, 0);
  const pageBytes = Math.min(Math.max(total / TERM_PAGES, PAGE_BYTES.least), PAGE_BYTES.most);
  const pages: [TermRow, ...TermRow[]][] = [];
  let room = 0;
  for (const { row, bytes } of sized) {
    if (room > 0) {
      pages.at(-1)?.push(row);
    } else {
      pages.push([row]);
      room = pageBytes;
    }
    room -= bytes;
  }
  return pages;
}

type PageKind = 'terms' | 'listings';

function pageDocument(
  user: UserScope,
  { id }: Archive,
  kind: PageKind,
  page: number,
): FirebaseFirestore.DocumentReference {
  return user.privateCollection(PAGES).doc(`${id}-${kind}-${page}`);
}

async function readPages<Row>(
  user: UserScope,
  archive: Archive,
  kind: PageKind,
  pages: number[],
): Promise<Row[][]> {
  if (pages.length === 0) return [];
  const documents = pages.map((page) => pageDocument(user, archive, kind, page));
  const snapshots = await user.server.db.getAll(...documents);
  return snapshots.map((snapshot) => unpack<Row[]>(snapshot.get('packed') as Buffer));
}

async function writePages(
  user: UserScope,
  archive: Archive,
  kind: PageKind,
  pages: unknown[],
): Promise<void> {
  for (const batch of chunk([...pages.entries()], PAGES_PER_WRITE[kind])) {
    await user.transact(({ firestore }) => {
      for (const [page, rows] of batch)
        firestore.set(pageDocument(user, archive, kind, page), {
          generation: archive.generation,
          packed: pack(rows),
        });
    });
  }
}
