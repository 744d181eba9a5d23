import type { Sheet } from '../Sheet';
import { createTooLargeError } from '../spreadsheetErrors';
import type { StoredCell } from '../store/CellStore';
import { CellContent } from './CellContent';
import { convertCell, type WorkbookContext } from './convertCell';
import type { Attributes, XmlHandler } from './parseXml';

const CELL_ADDRESS = /^[A-Z]+\d+$/;
const CHARACTER_CODE_A = 65;

export interface WorksheetLimits {
  maxRowCount: number;
  /** Of the rectangle from A1 to the last row and column that hold a value. */
  maxCellCount: number;
}

function parseCellAddress(address: string): { rowNumber: number; columnNumber: number } {
  if (!CELL_ADDRESS.test(address)) {
    throw new Error(`The cell address "${address}" is invalid`);
  }
  let columnNumber = 0;
  let index = 0;
  for (; address.charCodeAt(index) >= CHARACTER_CODE_A; index++) {
    columnNumber = columnNumber * 26 + address.charCodeAt(index) - CHARACTER_CODE_A + 1;
  }
  return { rowNumber: Number(address.slice(index)), columnNumber };
}

/** Adds a worksheet's values to the store. Rows and cells that hold only formatting count toward no limit. */
export class WorksheetReader implements XmlHandler {
  /** The size of the rectangle that `maxCellCount` limits. */
  cellCount = 0;
  private width = 0;
  private previousRowNumber = 0;
  /** Undefined until the row or one of its cells states it. */
  private rowNumber: number | undefined;
  private columnNumber = 0;
  private rowHasValues = false;
  private cell: { attributes: Attributes; content: CellContent } | undefined;

  constructor(
    private readonly context: WorkbookContext,
    private readonly limits: WorksheetLimits,
  ) {}

  onOpen(name: string, attributes: Attributes): void {
    if (name === 'c') {
      this.cell = { attributes, content: new CellContent() };
    } else if (name === 'row') {
      this.rowNumber = Number(attributes.r) || undefined;
    } else {
      this.cell?.content.onOpen(name);
    }
  }

  onText(text: string): void {
    this.cell?.content.onText(text);
  }

  onClose(name: string): void {
    if (name === 'c' && this.cell) {
      this.moveToCell(this.cell.attributes.r);
      this.addValue(convertCell(this.cell.attributes, this.cell.content, this.context));
      this.cell = undefined;
    } else if (name === 'row') {
      this.endRow();
    } else {
      this.cell?.content.onClose(name);
    }
  }

  /** Every row of the sheet has the same number of cells. */
  endSheet(): Sheet {
    return this.context.store.endSheet(this.width);
  }

  /** A cell without an address follows the previous cell. */
  private moveToCell(address: string | undefined): void {
    const position = address === undefined ? undefined : parseCellAddress(address);
    const columnNumber = position?.columnNumber ?? this.columnNumber + 1;
    if (columnNumber <= this.columnNumber) {
      throw new Error(`Cell ${address} follows column ${this.columnNumber}`);
    }
    this.columnNumber = columnNumber;
    this.rowNumber ??= position?.rowNumber;
  }

  /** A row without a number follows the previous row. */
  private getRowNumber(): number {
    return this.rowNumber ?? this.previousRowNumber + 1;
  }

  private addValue(cell: StoredCell | undefined): void {
    if (!cell) {
      return;
    }
    const { store } = this.context;
    const { maxRowCount, maxCellCount } = this.limits;
    const rowNumber = this.getRowNumber();
    this.width = Math.max(this.width, this.columnNumber);
    this.cellCount = rowNumber * this.width;
    if (rowNumber > maxRowCount) {
      throw createTooLargeError(`A sheet has more than ${maxRowCount} rows`);
    }
    if (this.cellCount > maxCellCount) {
      throw createTooLargeError(`The workbook has too many cells at row ${rowNumber}, column ${this.width}`);
    }
    if (rowNumber <= store.rowCount) {
      throw new Error(`Row ${rowNumber} follows row ${store.rowCount}`);
    }
    while (store.rowCount + 1 < rowNumber) {
      store.endRow();
    }
    store.addCell(this.columnNumber - 1, cell);
    this.rowHasValues = true;
  }

  private endRow(): void {
    if (this.rowHasValues) {
      this.context.store.endRow();
    }
    this.previousRowNumber = this.getRowNumber();
    this.rowNumber = undefined;
    this.columnNumber = 0;
    this.rowHasValues = false;
  }
}
