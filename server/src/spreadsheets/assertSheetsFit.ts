import { createTooLargeError } from './spreadsheetErrors';

const MAX_CELLS_PER_ROW = 100;
const EXCEL_ROW_COUNT = 1_048_576;
const SEGMENT_BYTES = 65_536;

const ROW_OR_CELL_TAG = /<(?:[\w.-]+:)?(?:row|c)\s[^<>]*>/g;
const ADDRESS_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)(\d+)["']/;

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Decodes a segment at a time. A segment ends before a "<", so no tag spans two. */
function* generateRowAndCellTags(xml: Buffer): Generator<string> {
  for (let start = 0; start < xml.length;) {
    const nextTagIndex = xml.indexOf('<', start + SEGMENT_BYTES);
    const end = nextTagIndex === -1 ? xml.length : nextTagIndex;
    yield* xml.toString('latin1', start, end).match(ROW_OR_CELL_TAG) ?? [];
    start = end;
  }
}

/** Returns the rectangle from A1 to the last used row and column, which the parser allocates in full. */
function measureSheet(xml: Buffer): { rowCount: number; columnCount: number } {
  let rowCount = 0;
  let columnCount = 0;
  for (const tag of generateRowAndCellTags(xml)) {
    const [, letters = '', rowNumber = '0'] = ADDRESS_ATTRIBUTE.exec(tag) ?? [];
    const isOnlyFormatting = tag.endsWith('/>') && Number(rowNumber) <= EXCEL_ROW_COUNT;
    if (!isOnlyFormatting) {
      rowCount = Math.max(rowCount, Number(rowNumber));
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
  }
  return { rowCount, columnCount };
}

export function assertSheetsFit(xmlFiles: readonly Buffer[], maxRowCount: number): void {
  const maxCellCount = maxRowCount * MAX_CELLS_PER_ROW;
  let cellCount = 0;
  for (const xml of xmlFiles) {
    const { rowCount, columnCount } = measureSheet(xml);
    cellCount += rowCount * columnCount;
    if (rowCount > maxRowCount || cellCount > maxCellCount) {
      throw createTooLargeError(`The workbook has more than ${maxRowCount} rows or ${maxCellCount} cells`);
    }
  }
}
