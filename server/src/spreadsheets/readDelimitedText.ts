import { CsvError, parse, type Options } from 'csv-parse';
import { Readable } from 'node:stream';
import { findUsualWidth, MAX_COLUMN_COUNT, type Sheet, type SpreadsheetLimits } from './Sheet';
import { splitBetweenTicks } from './splitBetweenTicks';
import { createTooLargeError, createUnreadableError } from './spreadsheetErrors';
import { CellStore, CellType } from './store/CellStore';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32_768;
/** csv-parse creates an Error for each row whose width differs from the first row's, so short rows are slow. */
const CHUNK_BYTES = 2048;

const parserOptions: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 65_536,
  // The record size excludes delimiters, so without this a row could have millions of empty cells.
  ignore_last_delimiters: MAX_COLUMN_COUNT + 1,
};

const encodingByByteOrderMark: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

function decodeText(content: Buffer): string {
  const encoding = encodingByByteOrderMark[content.toString('hex', 0, 2)] ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(content);
  } catch {
    throw createUnreadableError(`The file is neither an .xlsx workbook nor valid ${encoding} text`);
  }
}

function parseRecords(utf8Content: Buffer, options: Options): AsyncIterable<string[]> {
  return Readable.from(splitBetweenTicks(utf8Content, CHUNK_BYTES)).pipe(parse({ ...parserOptions, ...options }));
}

/** Chooses the delimiter that puts the most cells into rows of equal width. */
async function detectDelimiter(text: string): Promise<string> {
  const sample = Buffer.from(text.slice(0, SAMPLE_LENGTH));
  const candidates: { delimiter: string; cellCount: number }[] = [];
  for (const delimiter of DELIMITERS) {
    const widths: number[] = [];
    for await (const texts of parseRecords(sample, {
      delimiter,
      skip_empty_lines: true,
      skip_records_with_error: true,
    })) {
      widths.push(texts.length);
    }
    const usualWidth = findUsualWidth(widths);
    candidates.push({ delimiter, cellCount: usualWidth * widths.filter(width => width === usualWidth).length });
  }
  return candidates.reduce((best, candidate) => (candidate.cellCount > best.cellCount ? candidate : best)).delimiter;
}

function addRow(store: CellStore, texts: readonly string[]): void {
  for (const [columnIndex, text] of texts.entries()) {
    if (text !== '') {
      store.addCell(columnIndex, { type: CellType.Text, value: store.texts.add(text) });
    } else if (columnIndex === texts.length - 1) {
      // The last cell records the row's width.
      store.addCell(columnIndex, { type: CellType.Blank, value: 0 });
    }
  }
  store.endRow();
}

export async function readDelimitedText(content: Buffer, { maxRowCount }: SpreadsheetLimits): Promise<Sheet> {
  const text = decodeText(content);
  const delimiter = await detectDelimiter(text);
  const utf8Content = Buffer.from(text);
  const store = new CellStore(utf8Content.length);
  try {
    for await (const texts of parseRecords(utf8Content, { delimiter })) {
      addRow(store, texts);
      if (store.rowCount > maxRowCount) {
        throw createTooLargeError(`The file has more than ${maxRowCount} rows`);
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? createUnreadableError(`The text is not valid CSV (${error.message})`) : error;
  }
  return store.endSheet();
}
