/** Text is always stored as text, so a value such as `=1+1` never becomes a formula. Excel trims it. */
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
  /** Read once, while the sheet is written. A row has at most 26 cells. */
  rows: Iterable<XlsxCell[]>;
}
