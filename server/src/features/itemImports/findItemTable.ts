import { formatColumnName } from '@tiemloc/domain';
import { ApiError } from '../../http/ApiError';
import { findTable, type Table } from '../../spreadsheets/findTable';
import { isBlank, type Cell, type Sheet } from '../../spreadsheets/Sheet';
import { itemColumns, type ItemColumn } from './itemColumns';
import type { MappingOverrides } from './schemas';

export type ItemTable = Table<ItemColumn>;

const STARTS_WITH_DIGIT = /^\d/;

function hasSeveralValues(cells: readonly Cell[]): boolean {
  return cells.filter(cell => !isBlank(cell)).length > 1;
}

/** Starts at the first row with several values. That row is the header unless it holds a number. */
function findUnrecognizedTable(sheets: readonly Sheet[]): ItemTable {
  const sheetRows = sheets.find(({ rows }) => rows.some(hasSeveralValues))?.rows;
  if (!sheetRows) {
    throw new ApiError(422, 'spreadsheet_column_missing', 'No row has both a name and a price');
  }
  const firstIndex = sheetRows.findIndex(hasSeveralValues);
  const firstTexts = sheetRows[firstIndex]?.map(cell => String(cell ?? '').trim()) ?? [];
  const hasHeader = !firstTexts.some(text => STARTS_WITH_DIGIT.test(text));
  return {
    headers: firstTexts.map(text => (hasHeader ? text : '')),
    columnIndexByField: {},
    rows: sheetRows.map((cells, index) => ({ rowNumber: index + 1, cells })).slice(firstIndex + Number(hasHeader)),
  };
}

/** A file with unknown headers still yields a table, so that the owner can map its columns. */
export function findItemTable(sheets: readonly Sheet[], overrides: MappingOverrides): ItemTable {
  const detectedTable = findTable(sheets, itemColumns);
  const table = hasSeveralValues(detectedTable.headers) ? detectedTable : findUnrecognizedTable(sheets);
  const columnIndexes = Object.entries({ ...table.columnIndexByField, ...overrides });
  return {
    headers: table.headers.map((header, index) => header || formatColumnName(index)),
    columnIndexByField: Object.fromEntries(columnIndexes.filter(([, index]) => (index ?? -1) in table.headers)),
    rows: table.rows,
  };
}
