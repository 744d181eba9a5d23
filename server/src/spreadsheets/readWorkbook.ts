import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError } from '../http/ApiError';
import { assertSheetsFit } from './assertSheetsFit';
import { extractXmlFiles } from './extractXmlFiles';
import type { Sheet, SpreadsheetLimits } from './Sheet';
import { createUnreadableError } from './spreadsheetErrors';

const MAX_EXPANSION_FACTOR = 16;
/** V8's default adds 30 MB to the process, and parses no faster. */
const WORKER_YOUNG_GENERATION_MB = 3;

/** The parser never yields, so on the main thread it would delay every other request. */
async function parseInWorker(xmlFiles: Record<string, Buffer>, xmlMemory: ArrayBuffer): Promise<Sheet[]> {
  const worker = new Worker(new URL('./workbookWorker.js', import.meta.url), {
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: WORKER_YOUNG_GENERATION_MB },
  });
  worker.postMessage(xmlFiles, [xmlMemory]);
  const [sheets] = (await once(worker, 'message')) as [Sheet[]];
  return sheets;
}

export async function readWorkbook(content: Buffer, limits: SpreadsheetLimits): Promise<Sheet[]> {
  // The operating system provides memory only for the part that is written.
  const xmlMemory = new ArrayBuffer(limits.maxFileBytes * MAX_EXPANSION_FACTOR);
  try {
    const xmlFiles = await extractXmlFiles(content, xmlMemory);
    assertSheetsFit(Object.values(xmlFiles), limits.maxRowCount);
    // The parser receives only the files that were measured.
    return await parseInWorker(xmlFiles, xmlMemory);
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableError('The file is not a valid .xlsx workbook');
  }
}
