/** A text file has only strings. A workbook also has typed cells. */
export type Cell = string | number | boolean | Date | null;

export interface Sheet {
  /** The row at index 0 is row 1 in a spreadsheet program. */
  rows: Cell[][];
}

export interface SpreadsheetLimits {
  maxFileBytes: number;
  /** Per sheet, title and blank rows included. */
  maxRowCount: number;
}

export function isBlank(cell: Cell | undefined): boolean {
  return cell === null || cell === undefined || (typeof cell === 'string' && cell.trim() === '');
}

/** Returns the most frequent number of cells among the rows that have several, or 0. A tie goes to the larger. */
export function findUsualWidth(rows: readonly Cell[][]): number {
  const rowCountByWidth = new Map<number, number>();
  for (const { length } of rows.filter(row => row.length > 1)) {
    rowCountByWidth.set(length, (rowCountByWidth.get(length) ?? 0) + 1);
  }
  return (
    [...rowCountByWidth].sort(([widthA, countA], [widthB, countB]) => countB - countA || widthB - widthA)[0]?.[0] ?? 0
  );
}
