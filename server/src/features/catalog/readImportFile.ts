import { findTable } from '../../spreadsheets/findTable';
import { parseRows, type ParsedRow, type ParsedRows, type RowError } from '../../spreadsheets/parseRows';
import { readSpreadsheet } from '../../spreadsheets/readSpreadsheet';
import type { SpreadsheetLimits } from '../../spreadsheets/Sheet';
import type { ImportFormat } from './importFormats';

export const importLimits: SpreadsheetLimits = { maxFileBytes: 24 * 1024 * 1024, maxRowCount: 150_000 };

export interface ImportFile<Input> extends ParsedRows<Input> {
  /** The headers that match no field. A misspelled optional column shows up here. */
  ignoredColumns: string[];
}

/** Turns the rows for which `findError` returns an error into row errors. */
export function rejectRows<Input>(
  file: ImportFile<Input>,
  findError: (row: ParsedRow<Input>) => Pick<RowError, 'code' | 'message'> | undefined,
): ImportFile<Input> {
  const rows: ParsedRow<Input>[] = [];
  const rowErrors = [...file.rowErrors];
  for (const row of file.rows) {
    const error = findError(row);
    if (error) {
      rowErrors.push({ rowNumber: row.rowNumber, column: null, ...error });
    } else {
      rows.push(row);
    }
  }
  return { ...file, rows, rowErrors: rowErrors.sort((a, b) => a.rowNumber - b.rowNumber) };
}

export async function readImportFile<Input>(content: Buffer, format: ImportFormat<Input>): Promise<ImportFile<Input>> {
  const table = await findTable<string>(await readSpreadsheet(content, importLimits), format.columns);
  const usedIndexes = Object.values(table.columnIndexByField);
  const ignoredColumns = table.headers.filter((header, index) => header !== '' && !usedIndexes.includes(index));

  const firstRowNumberByKey = new Map<string, number>();
  return rejectRows({ ...(await parseRows(table, format)), ignoredColumns }, ({ rowNumber, value }) => {
    const key = format.getKey(value);
    const firstRowNumber = firstRowNumberByKey.get(key);
    if (firstRowNumber !== undefined) {
      return { code: 'duplicate_key', message: `${key} is already on row ${firstRowNumber}` };
    }
    firstRowNumberByKey.set(key, rowNumber);
    return undefined;
  });
}
