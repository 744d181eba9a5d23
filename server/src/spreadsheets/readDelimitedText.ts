import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { Readable } from 'node:stream';
import { findUsualWidth, type Sheet, type SpreadsheetLimits } from './Sheet';
import { splitBetweenTicks } from './splitBetweenTicks';
import { createTooLargeError, createUnreadableError } from './spreadsheetErrors';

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
    const width = findUsualWidth(rows);
    return { delimiter, cellCount: width * rows.filter(row => row.length === width).length };
  });
  return candidates.reduce((best, candidate) => (candidate.cellCount > best.cellCount ? candidate : best)).delimiter;
}

export async function readDelimitedText(content: Buffer, { maxRowCount }: SpreadsheetLimits): Promise<Sheet> {
  const text = decodeText(content);
  const parser = parse({ ...parserOptions, delimiter: detectDelimiter(text) });
  const rows: string[][] = [];
  try {
    for await (const row of Readable.from(splitBetweenTicks(Buffer.from(text), CHUNK_BYTES)).pipe(parser)) {
      if (rows.push(row as string[]) > maxRowCount) {
        throw createTooLargeError(`The file has more than ${maxRowCount} rows`);
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? createUnreadableError(`The text is not valid CSV (${error.message})`) : error;
  }
  return { rows };
}
