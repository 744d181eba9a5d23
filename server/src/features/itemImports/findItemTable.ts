import { formatColumnName } from '@tiemloc/domain';
import { ApiError } from '../../http/ApiError';
import { findTable, type Table } from '../../spreadsheets/findTable';
import { filterRows, isBlank, type Cell, type Sheet } from '../../spreadsheets/Sheet';
import { itemColumns, type ItemColumn } from './itemColumns';
import type { MappingOverrides } from './schemas';

export type ItemTable = Table<ItemColumn>;

const STARTS_WITH_DIGIT = /^\d/;

function hasSeveralValues(cells: readonly Cell[]): boolean {
  return cells.filter(cell => !isBlank(cell)).length > 1;
}

/** Starts at the first row with several values. That row is the header unless it holds a number. */
async function findUnrecognizedTable(sheets: readonly Sheet[]): Promise<ItemTable> {
  for (const sheet of sheets) {
    for await (const firstRow of filterRows(sheet, row => hasSeveralValues(row.cells))) {
      const firstTexts = firstRow.cells.map(cell => String(cell ?? '').trim());
      const hasHeader = !firstTexts.some(text => STARTS_WITH_DIGIT.test(text));
      return {
        headers: firstTexts.map(text => (hasHeader ? text : '')),
        columnIndexByField: {},
        readRows: () => filterRows(sheet, row => row.rowNumber >= firstRow.rowNumber + Number(hasHeader)),
      };
    }
  }
  throw new ApiError(422, 'spreadsheet_column_missing', 'No row has both a name and a price');
}

/** A file with unknown headers still yields a table, so that the owner can map its columns. */
export async function findItemTable(sheets: readonly Sheet[], overrides: MappingOverrides): Promise<ItemTable> {
  const detectedTable = await findTable(sheets, itemColumns);
  const table = hasSeveralValues(detectedTable.headers) ? detectedTable : await findUnrecognizedTable(sheets);
  const columnIndexes = Object.entries({ ...table.columnIndexByField, ...overrides });
  return {
    headers: table.headers.map((header, index) => header || formatColumnName(index)),
    columnIndexByField: Object.fromEntries(columnIndexes.filter(([, index]) => (index ?? -1) in table.headers)),
    readRows: table.readRows,
  };
}
