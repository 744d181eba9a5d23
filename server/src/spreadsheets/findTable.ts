import { createSearchKey } from '@tiemloc/domain';
import { ApiError } from '../http/ApiError';
import { parseText } from './cellParsers';
import { isBlank, type Cell, type Sheet } from './Sheet';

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
  rows: { rowNumber: number; cells: Cell[] }[];
}

type Columns<Field extends string> = Record<Field, ColumnDefinition>;

function normalizeHeader(cell: Cell): string {
  return typeof cell === 'string' ? createSearchKey(cell).replaceAll(' ', '') : '';
}

function matchColumns<Field extends string>(cells: readonly Cell[], columns: Columns<Field>): Map<Field, number> {
  const keys = cells.map(normalizeHeader);
  const texts = cells.map(cell => (typeof cell === 'string' ? parseText(cell) : ''));
  const matches = Object.entries<ColumnDefinition>(columns).flatMap(([field, { headers, pattern }]) => {
    const index = [
      texts.findIndex(text => pattern?.test(text)),
      ...headers.map(header => keys.indexOf(normalizeHeader(header))),
    ].find(index => index !== -1);
    return index === undefined ? [] : [[field as Field, index] as const];
  });
  return new Map(matches);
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
export function findTable<Field extends string>(sheets: readonly Sheet[], columns: Columns<Field>): Table<Field> {
  let best = { rows: [] as Cell[][], index: 0, matches: new Map<Field, number>() };
  for (const { rows } of sheets) {
    for (const [index, cells] of rows.slice(0, MAX_HEADER_ROW_NUMBER).entries()) {
      const matches = matchColumns(cells, columns);
      if (matches.size > best.matches.size) {
        best = { rows, index, matches };
      }
    }
  }
  assertRequiredColumns(best.matches, columns);
  const headerCells = best.rows[best.index] ?? [];
  const headers = headerCells.map(cell => String(cell ?? '').trim());
  assertUniqueColumns(headers, [...best.matches.values()]);

  const isDataRow = (cells: Cell[]): boolean =>
    !cells.every(isBlank) && !headerCells.every((header, index) => cells[index] === header);
  return {
    headers,
    columnIndexByField: Object.fromEntries(best.matches) as Table<Field>['columnIndexByField'],
    rows: best.rows
      .map((cells, index) => ({ rowNumber: index + 1, cells }))
      .slice(best.index + 1)
      .filter(row => isDataRow(row.cells)),
  };
}
