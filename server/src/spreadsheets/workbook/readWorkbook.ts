import { ApiError } from '../../http/ApiError';
import type { Sheet, SpreadsheetLimits } from '../Sheet';
import { createUnreadableError } from '../spreadsheetErrors';
import { CellStore } from '../store/CellStore';
import { Archive } from './Archive';
import type { WorkbookContext } from './convertCell';
import { parseXml } from './parseXml';
import { readDateStyles } from './readDateStyles';
import { readManifest, type Manifest } from './readManifest';
import { readSharedStrings } from './readSharedStrings';
import { WorksheetReader } from './WorksheetReader';

const MAX_EXPANSION_FACTOR = 16;
/** A shorter sheet can be wider, and several sheets share the cells. */
export const MAX_CELLS_PER_ROW = 100;

async function readContext(archive: Archive, manifest: Manifest, store: CellStore): Promise<WorkbookContext> {
  const { sharedStringsPath, stylesPath, uses1904Dates } = manifest;
  if (archive.hasPart(sharedStringsPath)) {
    await readSharedStrings(archive.readPart(sharedStringsPath), store.texts);
  }
  const dateStyleIndexes = archive.hasPart(stylesPath)
    ? await readDateStyles(archive.readPart(stylesPath))
    : new Set<number>();
  return { store, sharedStringCount: store.texts.length, dateStyleIndexes, uses1904Dates };
}

async function readSheets(content: Buffer, { maxFileBytes, maxRowCount }: SpreadsheetLimits): Promise<Sheet[]> {
  const maxXmlBytes = maxFileBytes * MAX_EXPANSION_FACTOR;
  const archive = await Archive.open(content, maxXmlBytes);
  const manifest = await readManifest(archive);
  const context = await readContext(archive, manifest, new CellStore(maxXmlBytes));
  const sheets: Sheet[] = [];
  let maxCellCount = maxRowCount * MAX_CELLS_PER_ROW;
  for (const path of manifest.sheetPaths) {
    const reader = new WorksheetReader(context, { maxRowCount, maxCellCount });
    await parseXml(archive.readPart(path), reader);
    sheets.push(reader.endSheet());
    maxCellCount -= reader.cellCount;
  }
  return sheets;
}

/** Streams the workbook's XML, and keeps only the values of its cells. */
export async function readWorkbook(content: Buffer, limits: SpreadsheetLimits): Promise<Sheet[]> {
  try {
    return await readSheets(content, limits);
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableError('The file is not a valid .xlsx workbook');
  }
}
