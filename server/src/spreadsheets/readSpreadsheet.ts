import { readDelimitedText } from './readDelimitedText';
import type { Sheet, SpreadsheetLimits } from './Sheet';
import { createTooLargeError, createUnreadableError } from './spreadsheetErrors';
import { readWorkbook } from './workbook/readWorkbook';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Reads an .xlsx workbook or delimited text, whichever the first bytes indicate. */
export async function readSpreadsheet(content: Buffer, limits: SpreadsheetLimits): Promise<Sheet[]> {
  if (content.length > limits.maxFileBytes) {
    throw createTooLargeError(`The file exceeds ${limits.maxFileBytes} bytes`);
  }
  switch (content.toString('hex', 0, 4)) {
    case ZIP_SIGNATURE:
      return readWorkbook(content, limits);
    case COMPOUND_FILE_SIGNATURE:
      throw createUnreadableError('The file is an .xls or a password-protected workbook');
    default:
      return [await readDelimitedText(content, limits)];
  }
}
