import type { z } from 'zod';
import type { CellParser } from './cellParsers';
import type { Table } from './findTable';
import { findUsualWidth, isBlank, type Cell } from './Sheet';
import { CellError } from './spreadsheetErrors';

export interface RowError {
  rowNumber: number;
  /** The column's header as the file spells it. Null when the error concerns the whole row. */
  column: string | null;
  code: string;
  message: string;
}

export interface ParsedRow<Value> {
  rowNumber: number;
  value: Value;
}

export interface ParsedRows<Value> {
  rows: ParsedRow<Value>[];
  rowErrors: RowError[];
}

export interface RowFormat<Field extends string, Value> {
  columns: Record<Field, { parse: CellParser }>;
  /** Receives the parsed cells by field. A blank cell is undefined. */
  schema: z.ZodType<Value>;
}

type RowResult<Value> = { value: Value } | { errors: Omit<RowError, 'rowNumber'>[] };

type CellsByField<Field extends string> = Partial<Record<Field, Cell>>;

function parseCells<Field extends string, Value>(
  cellsByField: CellsByField<Field>,
  { headers, columnIndexByField }: Table<Field>,
  { columns, schema }: RowFormat<Field, Value>,
): RowResult<Value> {
  const getHeader = (field: Field): string | null => headers[columnIndexByField[field] ?? -1] ?? null;
  const values: Partial<Record<Field, unknown>> = {};
  for (const field of Object.keys(columns) as Field[]) {
    const cell = cellsByField[field] ?? '';
    try {
      values[field] = isBlank(cell) ? undefined : columns[field].parse(cell);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      return { errors: [{ column: getHeader(field), code: error.code, message: error.message }] };
    }
  }
  const result = schema.safeParse(values);
  if (result.success) {
    return { value: result.data };
  }
  return {
    errors: result.error.issues.map(({ path, message }) => {
      const field = path[0] as Field;
      return values[field] === undefined
        ? { column: getHeader(field), code: 'missing_value', message: 'The cell is empty' }
        : { column: getHeader(field), code: 'invalid_value', message };
    }),
  };
}

const extraCellsError = {
  column: null,
  code: 'extra_cells',
  message: 'The row has more cells than the header; put quotes around a value that contains the delimiter',
};

export function getCellsByField<Field extends string>(
  table: Table<Field>,
  cells: readonly Cell[],
): CellsByField<Field> {
  const entries = Object.entries<number | undefined>(table.columnIndexByField);
  return Object.fromEntries(entries.map(([field, index = -1]) => [field, cells[index]])) as CellsByField<Field>;
}

/** The parser's second argument lets a caller fill in or omit cells before they are parsed. */
export async function createRowParser<Field extends string, Value>(
  table: Table<Field>,
  format: RowFormat<Field, Value>,
): Promise<(cells: readonly Cell[], cellsByField?: CellsByField<Field>) => RowResult<Value>> {
  const widths: number[] = [];
  for await (const { cells } of table.readRows()) {
    widths.push(cells.length);
  }
  // A delimiter at the end of every row is harmless. One inside a value shifts the cells after it.
  const maxWidth = Math.max(table.headers.length, findUsualWidth(widths));
  return (cells, cellsByField = getCellsByField(table, cells)) => {
    const hasExtraCells = cells.length > maxWidth || !cells.slice(table.headers.length).every(isBlank);
    return hasExtraCells ? { errors: [extraCellsError] } : parseCells(cellsByField, table, format);
  };
}

/** Every row of the table yields either a value or at least one error. */
export async function parseRows<Field extends string, Value>(
  table: Table<Field>,
  format: RowFormat<Field, Value>,
): Promise<ParsedRows<Value>> {
  const parsedRows: ParsedRows<Value> = { rows: [], rowErrors: [] };
  const parseRow = await createRowParser(table, format);
  for await (const { rowNumber, cells } of table.readRows()) {
    const result = parseRow(cells);
    if ('value' in result) {
      parsedRows.rows.push({ rowNumber, value: result.value });
    } else {
      parsedRows.rowErrors.push(...result.errors.map(error => ({ rowNumber, ...error })));
    }
  }
  return parsedRows;
}
