import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { Readable } from 'node:stream';
import { findUsualWidth, type Sheet, type SpreadsheetLimits } from './Sheet';
import { splitBetweenTicks } from './splitBetweenTicks';
import { createTooLargeError, createUnreadableError } from './spreadsheetErrors';
import { CellStore, CellType } from './store/CellStore';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32_768;
const CHUNK_BYTES = 65_536;

const parserOptions: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 65_536,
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

/** Chooses the delimiter that puts the most cells into rows of equal width. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter => {
    const rows = parseSync(text.slice(0, SAMPLE_LENGTH), {
      ...parserOptions,
      delimiter,
      skip_records_with_error: true,
    });
    const width = findUsualWidth(rows.map(row => row.length));
    return { delimiter, cellCount: width * rows.filter(row => row.length === width).length };
  });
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
  const parser = parse({ ...parserOptions, delimiter: detectDelimiter(text) });
  const utf8Content = Buffer.from(text);
  const store = new CellStore(utf8Content.length);
  try {
    for await (const texts of Readable.from(splitBetweenTicks(utf8Content, CHUNK_BYTES)).pipe(parser)) {
      addRow(store, texts as string[]);
      if (store.rowCount > maxRowCount) {
        throw createTooLargeError(`The file has more than ${maxRowCount} rows`);
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? createUnreadableError(`The text is not valid CSV (${error.message})`) : error;
  }
  return store.endSheet();
}
