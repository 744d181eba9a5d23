import type { Command } from 'commander';
import { readFile, stat } from 'node:fs/promises';
import { productFormat, supplierFormat, type ImportFormat } from '../../features/catalog/importFormats';
import { importLimits, readImportFile, rejectRows, type ImportFile } from '../../features/catalog/readImportFile';
import { MAX_BATCH_SIZE, type ProductInput, type Supplier } from '../../features/catalog/schemas';
import type { ColumnDefinition } from '../../spreadsheets/findTable';
import { createTooLargeError } from '../../spreadsheets/spreadsheetErrors';
import type { CliContext } from '../CliContext';
import { formatTable } from '../formatTable';

interface ImportOptions {
  dryRun?: boolean;
}

function addImportCommand<Input>(parent: Command, format: ImportFormat<Input>, description: string): Command {
  const columnLines = Object.values<ColumnDefinition>(format.columns).map(
    ({ headers, isRequired }) => `  ${isRequired ? '*' : ' '} ${headers.join(', ')}`,
  );
  return parent
    .command('import')
    .description(description)
    .argument('<file>', 'a CSV or .xlsx file')
    .option('--dry-run', 'check the file and save nothing')
    .addHelpText('after', `\nAccepted headers (* required):\n${columnLines.join('\n')}`);
}

async function loadFile<Input>(path: string, format: ImportFormat<Input>): Promise<ImportFile<Input>> {
  if ((await stat(path)).size > importLimits.maxFileBytes) {
    throw createTooLargeError(`${path} exceeds ${importLimits.maxFileBytes} bytes`);
  }
  return readImportFile(await readFile(path), format);
}

/** Saves the valid rows, then fails if any row was invalid. */
async function importRows<Input>(
  { client, printResult, writeError }: CliContext,
  resource: 'suppliers' | 'products',
  { rows, rowErrors, ignoredColumns }: ImportFile<Input>,
  { dryRun }: ImportOptions,
): Promise<void> {
  if (ignoredColumns.length > 0) {
    writeError(`warning: ignored the columns ${JSON.stringify(ignoredColumns)}\n`);
  }
  let savedCount = 0;
  while (!dryRun && savedCount < rows.length) {
    const batch = rows.slice(savedCount, savedCount + MAX_BATCH_SIZE).map(row => row.value);
    await client.request('POST', `/operations/${resource}`, { body: { [resource]: batch } });
    savedCount += batch.length;
    writeError(`Saved ${savedCount} of ${rows.length} ${resource}\n`);
  }

  const rejectedCount = new Set(rowErrors.map(error => error.rowNumber)).size;
  const summary = `Valid rows: ${rows.length}. Saved: ${savedCount}. Rejected: ${rejectedCount}.`;
  const errorTable = formatTable(rowErrors, {
    Row: error => error.rowNumber,
    Column: error => error.column,
    Error: error => error.message,
  });
  printResult(
    { validCount: rows.length, savedCount, rowErrors },
    rejectedCount > 0 ? `${errorTable}\n${summary}` : summary,
  );
  if (rejectedCount > 0) {
    throw new Error('Correct the rejected rows and import the file again');
  }
}

function fetchSuppliers({ client }: CliContext, code?: string): Promise<{ suppliers: Supplier[] }> {
  return client.request('GET', '/operations/suppliers', { query: { code } });
}

async function rejectUnknownSuppliers(
  context: CliContext,
  file: ImportFile<ProductInput>,
): Promise<ImportFile<ProductInput>> {
  const knownCodes = new Set<string>();
  for (const code of new Set(file.rows.map(row => row.value.supplierCode))) {
    const { suppliers } = await fetchSuppliers(context, code);
    suppliers.forEach(supplier => knownCodes.add(supplier.code));
  }
  return rejectRows(file, ({ value: { supplierCode } }) =>
    knownCodes.has(supplierCode)
      ? undefined
      : { code: 'unknown_supplier', message: `No supplier has the code ${supplierCode}; import the suppliers first` },
  );
}

export function registerCatalogCommands(program: Command, context: CliContext): void {
  const supplierCommands = program.command('suppliers').description('list and import suppliers');
  const productCommands = program.command('products').description('import catalog products');

  supplierCommands
    .command('list')
    .description('list all suppliers by code')
    .action(async () => {
      const result = await fetchSuppliers(context);
      const table = formatTable(result.suppliers, {
        Code: supplier => supplier.code,
        Name: supplier => supplier.name,
        Verified: supplier => (supplier.verified ? 'yes' : 'no'),
        Categories: supplier => supplier.categories.join('; '),
      });
      context.printResult(result, table);
    });

  addImportCommand(supplierCommands, supplierFormat, 'create or replace suppliers by code').action(
    async (path: string, options: ImportOptions) =>
      importRows(context, 'suppliers', await loadFile(path, supplierFormat), options),
  );

  addImportCommand(productCommands, productFormat, 'create or replace products by supplierCode and sku').action(
    async (path: string, options: ImportOptions) => {
      const file = await rejectUnknownSuppliers(context, await loadFile(path, productFormat));
      await importRows(context, 'products', file, options);
    },
  );
}
