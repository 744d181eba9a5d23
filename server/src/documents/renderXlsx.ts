import writeExcelFile, { type Cell } from 'write-excel-file/node';

/** Text is always stored as text, so a value such as `=1+1` never becomes a formula. */
export type XlsxValue = string | number | null;

export interface StyledXlsxCell {
  value: XlsxValue;
  isBold?: boolean;
  hasBorder?: boolean;
  align?: 'left' | 'center' | 'right';
  /** The cells that it covers must follow it in the row as null. */
  columnSpan?: number;
}

export type XlsxCell = XlsxValue | StyledXlsxCell;

export interface XlsxSheet {
  /** At most 31 characters, without any of `[]/\:*?`. */
  name: string;
  /** In characters. */
  columnWidths: number[];
  rows: XlsxCell[][];
}

function convertValue(value: XlsxValue): Cell & object {
  if (typeof value === 'number') {
    return { type: Number, value, format: Number.isInteger(value) ? '#,##0' : '#,##0.0##' };
  }
  return { type: String, value: value ?? undefined, format: '@' };
}

function convertCell(cell: XlsxCell): Cell {
  if (cell === null) {
    return null;
  }
  const { value, isBold, hasBorder, align, columnSpan }: StyledXlsxCell =
    typeof cell === 'object' ? cell : { value: cell };
  return {
    ...convertValue(value),
    align,
    columnSpan,
    fontWeight: isBold ? 'bold' : undefined,
    borderStyle: hasBorder ? 'thin' : undefined,
  };
}

export function renderXlsx(sheets: XlsxSheet[]): Promise<Buffer> {
  return writeExcelFile(
    sheets.map(({ name, columnWidths, rows }) => ({
      sheet: name,
      columns: columnWidths.map(width => ({ width })),
      data: rows.map(row => row.map(convertCell)),
    })),
  ).toBuffer();
}
