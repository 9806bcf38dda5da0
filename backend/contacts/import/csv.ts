import { CsvError, parse, type Options } from 'csv-parse/sync';

import { AppError } from '@/domain/app-error';
import { splitAddresses } from '@/domain/contacts/addresses';

import { CardList, type RawCard } from './card-list';
import { columnsOf, type Columns, type Field } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_BEFORE_HEADER = 50;
const LONGEST_HEADER = 20_000;
const IDENTIFYING: Field[] = ['fullName', 'name', 'given', 'family', 'email'];

interface Header {
  lineIndex: number;
  delimiter: string;
  cells: string[];
  columns: Columns;
}

function dialect(delimiter: string): Options {
  return { delimiter, relax_column_count: true, relax_quotes: true, ltrim: delimiter !== '\t' };
}

export function readCsv(text: string): CardList {
  const lines = text.split(/\r{0,2}\n|\r/);
  const header = findHeader(lines.slice(0, LINES_BEFORE_HEADER));
  const list = new CardList();
  const firstLine = header.lineIndex + 2;
  let line = firstLine;
  try {
    parse(lines.slice(header.lineIndex + 1).join('\n'), {
      ...dialect(header.delimiter),
      on_record: (cells, { lines: linesRead }) => {
        addRow(list, line, cells, header);
        line = firstLine + linesRead;
        return null;
      },
    });
  } catch (error) {
    // Nothing says where the cell was meant to end, so the rows after it cannot be told apart.
    throw error instanceof CsvError
      ? new AppError('arbiter.import.errors.openQuote', { line })
      : error;
  }
  return list;
}

/** The line and delimiter that name the most columns. What stands above it is a title or a note. */
function findHeader(lines: string[]): Header {
  const candidates = lines.flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const options = { ...dialect(delimiter), skip_records_with_error: true };
      const [cells = []] = parse(line.slice(0, LONGEST_HEADER), options);
      return { lineIndex, delimiter, cells, columns: columnsOf(cells) };
    }),
  );
  const named = ({ columns }: Header): number => Object.values(columns).flat().length;
  const [best] = candidates
    .filter(({ columns }) => IDENTIFYING.some((field) => columns[field]))
    .sort((a, b) => named(b) - named(a));
  if (!best) throw new AppError('arbiter.import.errors.noHeader');
  return best;
}

function addRow(list: CardList, line: number, cells: string[], header: Header): void {
  const filled = cells.filter((cell) => /[\p{L}\p{N}]/u.test(cell));
  const repeatsHeader = cells.every((cell, index) => cell === header.cells[index]);
  if (filled.length === 0 || repeatsHeader) return;
  const source = filled.slice(0, 3).join(', ');
  if (cells.slice(header.cells.length).some((cell) => cell.trim()))
    list.report(line, source, 'extraCells');
  else list.add(line, cardOf(cells, header.columns), source);
}

/** For a colleague, Exchange exports a directory path, and the address only within its label. */
function mailAddressOf(cell: string, label = ''): string {
  return (/^\/o=/i.test(cell) && splitAddresses(label).addresses[0]) || cell;
}

function cardOf(cells: string[], columns: Columns): RawCard {
  const all = (field: Field): string[] =>
    (columns[field] ?? []).map((index) => cells[index]?.trim() ?? '');
  const first = (field: Field): string => all(field).find(Boolean) ?? '';
  const [name, given] = [first('name'), first('given')];
  const nameIsFamily = given !== '' && !columns.family && !name.includes(`${given} `);
  const parts = [given, first('middle'), nameIsFamily ? name : first('family')].join(' ').trim();
  return {
    name: first('fullName') || (nameIsFamily ? parts : name || parts) || first('nickname'),
    emails: all('email').map((email, index) => mailAddressOf(email, all('emailLabel')[index])),
    company: first('company'),
    notes: first('notes'),
  };
}
