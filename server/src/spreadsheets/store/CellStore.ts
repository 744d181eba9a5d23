import { TickBudget } from '../../TickBudget';
import { MAX_COLUMN_COUNT, type Cell, type Row, type Sheet } from '../Sheet';
import { createTooLargeError } from '../spreadsheetErrors';
import { NumberList } from './NumberList';
import { TextList } from './TextList';

const MAX_ROW_TEXT_BYTES = 1024 * 1024;
/** Many cells can refer to one text, so the text of all cells can exceed the stored text. */
const MAX_TEXT_REPETITION_FACTOR = 4;

export enum CellType {
  Blank,
  /** The value is an index in `CellStore.texts`. */
  Text,
  Number,
  /** The value is 0 or 1. */
  Boolean,
  /** The value is milliseconds since the Unix epoch. */
  Date,
}

export interface StoredCell {
  type: CellType;
  value: number;
}

/**
 * Holds the cells of a file's sheets in 11 bytes each, outside the JavaScript heap, where a string or a date takes
 * several times as much. A row becomes JavaScript values only while it is read.
 */
export class CellStore {
  readonly texts: TextList;
  private readonly columnIndexes = new NumberList(Uint16Array);
  private readonly types = new NumberList(Uint8Array);
  private readonly values = new NumberList(Float64Array);
  /** For each row, the index after its last cell. */
  private readonly rowEnds = new NumberList(Uint32Array);
  private sheetStartRowIndex = 0;
  private rowTextBytes = 0;
  private remainingTextBytes: number;

  constructor(maxTextBytes: number) {
    this.texts = new TextList(maxTextBytes);
    this.remainingTextBytes = maxTextBytes * MAX_TEXT_REPETITION_FACTOR;
  }

  /** The number of ended rows in the current sheet. */
  get rowCount(): number {
    return this.rowEnds.length - this.sheetStartRowIndex;
  }

  /** Adds a cell to the current row, to the right of its other cells. */
  addCell(columnIndex: number, { type, value }: StoredCell): void {
    if (columnIndex >= MAX_COLUMN_COUNT) {
      throw createTooLargeError(`Row ${this.rowCount + 1} has more than ${MAX_COLUMN_COUNT} columns`);
    }
    if (type === CellType.Text) {
      this.countTextBytes(this.texts.getByteLength(value));
    }
    this.columnIndexes.push(columnIndex);
    this.types.push(type);
    this.values.push(value);
  }

  endRow(): void {
    this.rowEnds.push(this.values.length);
    this.rowTextBytes = 0;
  }

  /** Returns the rows since the previous sheet. A row with fewer than `minWidth` cells is padded with null. */
  endSheet(minWidth = 0): Sheet {
    const { sheetStartRowIndex, rowCount } = this;
    this.sheetStartRowIndex += rowCount;
    return { readRows: () => this.readRows(sheetStartRowIndex, rowCount, minWidth) };
  }

  private countTextBytes(byteCount: number): void {
    this.rowTextBytes += byteCount;
    this.remainingTextBytes -= byteCount;
    if (this.rowTextBytes > MAX_ROW_TEXT_BYTES) {
      throw createTooLargeError(`Row ${this.rowCount + 1} has more than ${MAX_ROW_TEXT_BYTES} bytes of text`);
    }
    if (this.remainingTextBytes < 0) {
      throw createTooLargeError('The cells repeat too much text');
    }
  }

  private async *readRows(startRowIndex: number, rowCount: number, minWidth: number): AsyncGenerator<Row> {
    const budget = new TickBudget();
    for (let index = 0; index < rowCount; index++) {
      if (budget.isSpent) {
        await budget.waitForNextTick();
      }
      yield { rowNumber: index + 1, cells: this.readCells(startRowIndex + index, minWidth) };
    }
  }

  private readCells(rowIndex: number, minWidth: number): Cell[] {
    const start = this.rowEnds.get(rowIndex - 1);
    const end = this.rowEnds.get(rowIndex);
    const storedWidth = start === end ? 0 : this.columnIndexes.get(end - 1) + 1;
    const cells = new Array<Cell>(Math.max(minWidth, storedWidth)).fill(null);
    for (let index = start; index < end; index++) {
      cells[this.columnIndexes.get(index)] = this.decodeCell(this.types.get(index), this.values.get(index));
    }
    return cells;
  }

  private decodeCell(type: CellType, value: number): Cell {
    switch (type) {
      case CellType.Blank:
        return null;
      case CellType.Text:
        return this.texts.get(value);
      case CellType.Number:
        return value;
      case CellType.Boolean:
        return value === 1;
      case CellType.Date:
        return new Date(value);
    }
  }
}
