import { createSearchKey } from '@tiemloc/domain';
import { Readable } from 'node:stream';
import { ApiError } from '../http/ApiError';
import { parseText } from './cellParsers';
import { filterRows, isBlank, takeRows, type Cell, type Row, type Sheet } from './Sheet';

const MAX_HEADER_ROW_NUMBER = 30;

export interface ColumnDefinition {
  /** The accepted headers, the preferred one first. Case, accents, spaces and punctuation are ignored. */
  headers: readonly string[];
  /** Matches headers with a variable part, such as a branch's name. It is preferred over `headers`. */
  pattern?: RegExp;
  isRequired?: boolean;
}

export interface Table<Field extends string> {
  headers: string[];
  columnIndexByField: Partial<Record<Field, number>>;
  /** The rows below the header, without blank rows and repeated headers. */
  readRows: () => AsyncIterable<Row>;
}

interface Header<Field extends string> extends Row {
  sheet: Sheet;
  matches: Map<Field, number>;
}

const emptySheet: Sheet = { readRows: () => Readable.from([]) };

type Columns<Field extends string> = Record<Field, ColumnDefinition>;

function normalizeHeader(cell: Cell): string {
  return typeof cell === 'string' ? createSearchKey(cell).replaceAll(' ', '') : '';
}

/** The returned function finds the index of each column that a row names. */
function createColumnMatcher<Field extends string>(
  columns: Columns<Field>,
): (cells: readonly Cell[]) => Map<Field, number> {
  const definitions = Object.entries<ColumnDefinition>(columns).map(([field, { headers, pattern }]) => ({
    field: field as Field,
    headerKeys: headers.map(normalizeHeader),
    pattern,
  }));
  return cells => {
    const keys = cells.map(normalizeHeader);
    const texts = cells.map(cell => (typeof cell === 'string' ? parseText(cell) : ''));
    const matches = definitions.flatMap(({ field, headerKeys, pattern }) => {
      const patternIndex = pattern ? texts.findIndex(text => pattern.test(text)) : -1;
      const index = [patternIndex, ...headerKeys.map(key => keys.indexOf(key))].find(index => index !== -1);
      return index === undefined ? [] : [[field, index] as const];
    });
    return new Map(matches);
  };
}

function assertRequiredColumns<Field extends string>(matches: Map<Field, number>, columns: Columns<Field>): void {
  const missingColumns = Object.entries<ColumnDefinition>(columns).filter(
    ([field, { isRequired }]) => isRequired && !matches.has(field as Field),
  );
  if (missingColumns.length > 0) {
    const names = missingColumns.map(([, { headers }]) => headers.map(header => `"${header}"`).join(' or '));
    throw new ApiError(
      422,
      'spreadsheet_column_missing',
      `No header row within the first ${MAX_HEADER_ROW_NUMBER} rows has the columns ${names.join('; ')}`,
      { fields: missingColumns.map(([field]) => field) },
    );
  }
}

function assertUniqueColumns(headers: readonly string[], indexes: readonly number[]): void {
  const keys = headers.map(normalizeHeader);
  const repeatedIndex = indexes.find(index => keys.includes(keys[index] ?? '', index + 1));
  if (repeatedIndex !== undefined) {
    const header = headers[repeatedIndex];
    throw new ApiError(422, 'spreadsheet_column_repeated', `Several columns have the header "${header}"`, { header });
  }
}

/** The header is the row, in any sheet, that matches the most columns. A tie goes to the first. */
async function findHeader<Field extends string>(
  sheets: readonly Sheet[],
  columns: Columns<Field>,
): Promise<Header<Field>> {
  const matchColumns = createColumnMatcher(columns);
  let header: Header<Field> = { rowNumber: 0, cells: [], sheet: emptySheet, matches: new Map() };
  for (const sheet of sheets) {
    for await (const row of takeRows(sheet, MAX_HEADER_ROW_NUMBER)) {
      const matches = matchColumns(row.cells);
      if (matches.size > header.matches.size) {
        header = { ...row, sheet, matches };
      }
    }
  }
  return header;
}

/** Without required columns and without a header, the table is empty. */
export async function findTable<Field extends string>(
  sheets: readonly Sheet[],
  columns: Columns<Field>,
): Promise<Table<Field>> {
  const header = await findHeader(sheets, columns);
  assertRequiredColumns(header.matches, columns);
  const headers = header.cells.map(cell => String(cell ?? '').trim());
  assertUniqueColumns(headers, [...header.matches.values()]);

  const isDataRow = ({ rowNumber, cells }: Row): boolean =>
    rowNumber > header.rowNumber &&
    !cells.every(isBlank) &&
    !header.cells.every((cell, index) => cells[index] === cell);
  return {
    headers,
    columnIndexByField: Object.fromEntries(header.matches) as Table<Field>['columnIndexByField'],
    readRows: () => filterRows(header.sheet, isDataRow),
  };
}
