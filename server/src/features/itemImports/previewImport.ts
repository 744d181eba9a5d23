import { importFields, itemImportLimits, NO_COLUMN, requiredImportFields } from '@tiemloc/domain';
import pLimit from 'p-limit';
import type { Dependencies } from '../../dependencies';
import { readSpreadsheet } from '../../spreadsheets/readSpreadsheet';
import { takeRows } from '../../spreadsheets/Sheet';
import { findItemTable, type ItemTable } from './findItemTable';
import { findRelatedItems } from './findRelatedItems';
import { groupItemRows } from './groupItemRows';
import { identifyItems, type IdentifiedItem } from './identifyItems';
import { planImport } from './planImport';
import { quoteCell, readItemRows } from './readItemRows';
import type { ImportPreview, ImportRowError, MappingOverrides } from './schemas';

const SAMPLE_ROW_COUNT = 20;

/** A file of 20,000 rows needs about 90 MB, so an instance reads one file at a time. */
const runInQueue = pLimit(1);

interface ItemFile {
  description: Omit<ImportPreview, 'items' | 'rowErrors'>;
  items: IdentifiedItem[];
  rowErrors: ImportRowError[];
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

function describeTable(table: ItemTable, samples: readonly string[]): ItemFile['description'] {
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
  const { samples, firstRowNumber: rowNumber } = await readSamples(table);
  const description = describeTable(table, samples);
  if (description.missingFields.length > 0) {
    const message = `No column was found for ${description.missingFields.join(' and ')}; pass the index in the query`;
    return { description, items: [], rowErrors: [{ rowNumber, column: null, code: 'column_missing', message }] };
  }
  const parsed = await readItemRows(table);
  const grouped = await groupItemRows(parsed.rows);
  const rowErrors = [...parsed.rowErrors, ...grouped.rowErrors];
  return { description, items: await identifyItems(grouped.fileItems), rowErrors };
}

async function createPreview(
  { database }: Dependencies,
  shopId: string,
  content: Buffer,
  overrides: MappingOverrides,
): Promise<ImportPreview> {
  const file = await readItemFile(content, overrides);
  const plan = await planImport(file.items, await findRelatedItems(database, shopId, file.items));
  const rowErrors = [...file.rowErrors, ...plan.rowErrors].sort((a, b) => a.rowNumber - b.rowNumber);
  return { ...file.description, items: plan.items, rowErrors };
}

/** Writes nothing. The client sends the returned items to `importItems` once the owner has confirmed them. */
export function previewImport(
  dependencies: Dependencies,
  shopId: string,
  content: Buffer,
  overrides: MappingOverrides,
): Promise<ImportPreview> {
  return runInQueue(() => createPreview(dependencies, shopId, content, overrides));
}
