/** Excel's limit. */
export const MAX_COLUMN_COUNT = 16_384;

/** An empty cell is null. The other cells of a text file are strings, and a workbook also has typed cells. */
export type Cell = string | number | boolean | Date | null;

export interface Row {
  /** As a spreadsheet program shows it: the first row is 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  /**
   * Starts at row 1 on each call, includes blank rows, and lets the event loop serve other requests meanwhile.
   * Keep only the values that are needed, because all rows together can take hundreds of megabytes.
   */
  readRows: () => AsyncIterable<Row>;
}

export interface SpreadsheetLimits {
  maxFileBytes: number;
  /** Per sheet, title and blank rows included. */
  maxRowCount: number;
}

export function isBlank(cell: Cell | undefined): boolean {
  return cell === null || cell === undefined || (typeof cell === 'string' && cell.trim() === '');
}

/** Returns the most frequent of the widths above 1, or 0. A tie goes to the larger. */
export function findUsualWidth(widths: readonly number[]): number {
  const rowCountByWidth = new Map<number, number>();
  for (const width of widths.filter(width => width > 1)) {
    rowCountByWidth.set(width, (rowCountByWidth.get(width) ?? 0) + 1);
  }
  return (
    [...rowCountByWidth].sort(([widthA, countA], [widthB, countB]) => countB - countA || widthB - widthA)[0]?.[0] ?? 0
  );
}

export async function* filterRows(sheet: Sheet, isIncluded: (row: Row) => boolean): AsyncGenerator<Row> {
  for await (const row of sheet.readRows()) {
    if (isIncluded(row)) {
      yield row;
    }
  }
}

export async function* takeRows(sheet: Sheet, maxRowCount: number): AsyncGenerator<Row> {
  let rowCount = 0;
  for await (const row of sheet.readRows()) {
    yield row;
    if (++rowCount === maxRowCount) {
      return;
    }
  }
}
