import { importFields, itemImportLimits, NO_COLUMN, requiredImportFields } from '@tiemloc/domain';
import { Readable } from 'node:stream';
import pLimit from 'p-limit';
import type { Dependencies } from '../../dependencies';
import { spoolToFile } from '../../documents/spoolToFile';
import { ApiError } from '../../http/ApiError';
import type { ParsedRow } from '../../spreadsheets/parseRows';
import { readSpreadsheet } from '../../spreadsheets/readSpreadsheet';
import { takeRows } from '../../spreadsheets/Sheet';
import { findItemTable, type ItemTable } from './findItemTable';
import { findRelatedItems } from './findRelatedItems';
import { generatePreviewJson, type FileDescription } from './generatePreviewJson';
import { groupItemRows, type FileItem } from './groupItemRows';
import { identifyItems } from './identifyItems';
import { createAcceptedRows, planImport } from './planImport';
import { quoteCell, readItemRows } from './readItemRows';
import { RowErrorList } from './RowErrorList';
import type { ImportPreview, MappingOverrides } from './schemas';

const SAMPLE_ROW_COUNT = 20;

/** The largest files need about 100 MB, so an instance reads one file at a time. */
const runInQueue = pLimit(1);
/** A waiting file is held in memory. */
const MAX_WAITING_FILE_COUNT = 8;

interface ItemFile {
  description: FileDescription;
  itemBatches: Iterable<ParsedRow<FileItem>[]>;
  rowErrors: RowErrorList;
}

/** Returns the first value of each column, and the number of the first row. */
async function readSamples(table: ItemTable): Promise<{ samples: string[]; firstRowNumber: number }> {
  let samples = table.headers.map(() => '');
  let firstRowNumber: number | undefined;
  for await (const { rowNumber, cells } of takeRows(table, SAMPLE_ROW_COUNT)) {
    firstRowNumber ??= rowNumber;
    samples = samples.map((sample, index) => sample || quoteCell(cells[index]));
  }
  return { samples, firstRowNumber: firstRowNumber ?? 1 };
}

function describeTable(table: ItemTable, samples: readonly string[]): FileDescription {
  const mapping = Object.fromEntries(importFields.map(field => [field, table.columnIndexByField[field] ?? NO_COLUMN]));
  return {
    columns: table.headers.map((header, index) => ({ header: quoteCell(header), sample: samples[index] ?? '' })),
    mapping: mapping as ImportPreview['mapping'],
    missingFields: requiredImportFields.filter(field => mapping[field] === NO_COLUMN),
  };
}

/** The file's cells can be freed once this returns, before the stored items are loaded. */
async function readItemFile(content: Buffer, overrides: MappingOverrides): Promise<ItemFile> {
  const table = await findItemTable(await readSpreadsheet(content, itemImportLimits), overrides);
  const { samples, firstRowNumber } = await readSamples(table);
  const description = describeTable(table, samples);
  const rowErrors = new RowErrorList();
  if (description.missingFields.length > 0) {
    const message = `No column was found for ${description.missingFields.join(' and ')}; pass the index in the query`;
    rowErrors.add({ rowNumber: firstRowNumber, column: null, code: 'column_missing', message });
    return { description, itemBatches: [], rowErrors };
  }
  return { description, itemBatches: await groupItemRows(readItemRows(table, rowErrors), rowErrors), rowErrors };
}

/** Compares a batch at a time with the shop's items, and adds the rejected rows to the file's errors. */
async function* planItemBatches(
  { database }: Dependencies,
  shopId: string,
  { itemBatches, rowErrors }: ItemFile,
): AsyncGenerator<ImportPreview['items']> {
  const accepted = createAcceptedRows();
  for (const batch of itemBatches) {
    const items = await identifyItems(batch);
    const plan = await planImport(items, await findRelatedItems(database, shopId, items), accepted);
    plan.rowErrors.forEach(error => rowErrors.add(error));
    yield plan.items;
  }
}

/**
 * Returns an `ImportPreview` as JSON, and saves nothing. The client sends its items to `importItems` once the owner
 * has confirmed them.
 */
export async function previewImport(
  dependencies: Dependencies,
  shopId: string,
  content: Buffer,
  overrides: MappingOverrides,
): Promise<ReadableStream<Uint8Array>> {
  if (runInQueue.pendingCount >= MAX_WAITING_FILE_COUNT) {
    throw new ApiError(503, 'import_queue_full', `${MAX_WAITING_FILE_COUNT} files are already waiting for a preview`);
  }
  return runInQueue(async () => {
    const file = await readItemFile(content, overrides);
    const json = generatePreviewJson(file.description, planItemBatches(dependencies, shopId, file), file.rowErrors);
    return spoolToFile(Readable.from(json, { objectMode: false }));
  });
}
