import { Unzip, UnzipInflate } from 'fflate';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError } from '../http/ApiError';
import type { Sheet, SpreadsheetLimits } from './Sheet';
import { splitBetweenTicks } from './splitBetweenTicks';
import { createTooLargeError, createUnreadableError } from './spreadsheetErrors';

const MAX_EXPANSION_FACTOR = 16;
const MAX_CELLS_PER_ROW = 100;
const EXCEL_ROW_COUNT = 1_048_576;
/** Deflate expands a chunk about 1,000 times at most, which bounds the overshoot past the size limit. */
const CHUNK_BYTES = 8192;

const ROW_OR_CELL_TAG = /<(?:[\w.-]+:)?(?:row|c)\s[^<>]*>/g;
const ADDRESS_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)(\d+)["']/;

/** Counts the bytes as they are inflated, because the sizes that an archive declares can be wrong. */
async function extractXmlFiles(content: Buffer, maxXmlBytes: number): Promise<Record<string, Buffer>> {
  const chunksByName = new Map<string, Uint8Array[]>();
  let xmlBytes = 0;
  const archive = new Unzip(file => {
    if (!/\.(xml|rels)$/.test(file.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    chunksByName.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      xmlBytes += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for await (const chunk of splitBetweenTicks(content, CHUNK_BYTES)) {
    archive.push(chunk);
    if (xmlBytes > maxXmlBytes) {
      throw createTooLargeError(`The workbook expands to more than ${maxXmlBytes} bytes`);
    }
  }
  archive.push(new Uint8Array(), true);
  return Object.fromEntries([...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Returns the rectangle from A1 to the last used row and column, which the parser allocates in full. */
function measureSheet(xml: string): { rowCount: number; columnCount: number } {
  let rowCount = 0;
  let columnCount = 0;
  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG)) {
    const [, letters = '', rowNumber = '0'] = ADDRESS_ATTRIBUTE.exec(tag) ?? [];
    const isOnlyFormatting = tag.endsWith('/>') && Number(rowNumber) <= EXCEL_ROW_COUNT;
    if (!isOnlyFormatting) {
      rowCount = Math.max(rowCount, Number(rowNumber));
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
  }
  return { rowCount, columnCount };
}

function assertSheetsFit(xmlFiles: readonly Buffer[], maxRowCount: number): void {
  const maxCellCount = maxRowCount * MAX_CELLS_PER_ROW;
  let cellCount = 0;
  for (const xml of xmlFiles) {
    const { rowCount, columnCount } = measureSheet(xml.toString('latin1'));
    cellCount += rowCount * columnCount;
    if (rowCount > maxRowCount || cellCount > maxCellCount) {
      throw createTooLargeError(`The workbook has more than ${maxRowCount} rows or ${maxCellCount} cells`);
    }
  }
}

/** The parser never yields, so on the main thread it would delay every other request. */
async function parseInWorker(xmlFiles: Record<string, Buffer>): Promise<Sheet[]> {
  const worker = new Worker(new URL('./workbookWorker.js', import.meta.url), { workerData: xmlFiles, execArgv: [] });
  const [sheets] = (await once(worker, 'message')) as [Sheet[]];
  return sheets;
}

export async function readWorkbook(content: Buffer, limits: SpreadsheetLimits): Promise<Sheet[]> {
  try {
    const xmlFiles = await extractXmlFiles(content, limits.maxFileBytes * MAX_EXPANSION_FACTOR);
    assertSheetsFit(Object.values(xmlFiles), limits.maxRowCount);
    // The parser receives only the files that were measured.
    return await parseInWorker(xmlFiles);
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableError('The file is not a valid .xlsx workbook');
  }
}
