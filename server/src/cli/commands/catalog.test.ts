import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestAgent, type CliResult } from '../../../test/agents';
import { createTestSupplier } from '../../../test/catalog';
import { createTestServer } from '../../../test/createTestServer';
import { catalogProducts } from '../../features/catalog/tables';

const server = await createTestServer();
const agent = await createTestAgent(server);
await createTestSupplier(server, { code: 'NCC1' });
const directory = await mkdtemp(join(tmpdir(), 'catalog-import-'));

afterAll(() => rm(directory, { recursive: true }));
beforeEach(async () => {
  await server.database.delete(catalogProducts);
});

const PRODUCT_HEADER = 'Mã NCC;Mã hàng;Tên hàng;Nhóm hàng;ĐVT;Quy cách;Đơn giá';
const SUGAR_ROW = 'NCC1;A1;Đường cát 1kg;Gia vị;gói;20;24.000 đ';

async function importLines(resource: string, lines: string[], ...options: string[]): Promise<CliResult> {
  const path = join(directory, 'import.csv');
  await writeFile(path, lines.join('\n'));
  return agent.runCommand(resource, 'import', path, ...options);
}

test('an imported supplier is listed', async () => {
  await importLines('suppliers', ['code,name,verified', 'NCC2,Kho Gió Đồng,có']);

  expect((await agent.runCommand('suppliers', 'list')).output).toMatch(/NCC2 +Kho Gió Đồng +yes/);
});

test('a product without the optional columns gets the defaults', async () => {
  await importLines('products', [PRODUCT_HEADER, SUGAR_ROW]);

  expect(await server.database.select().from(catalogProducts)).toMatchObject([
    { name: 'Đường cát 1kg', priceVnd: 24_000, packSize: 20, packName: 'thùng', minQty: 1, active: true },
  ]);
});

test('importing a file again changes nothing', async () => {
  await importLines('products', [PRODUCT_HEADER, SUGAR_ROW]);
  const expectedProducts = await server.database.select().from(catalogProducts);

  await importLines('products', [PRODUCT_HEADER, SUGAR_ROW]);

  expect(await server.database.select().from(catalogProducts)).toEqual(expectedProducts);
});

test('invalid rows are reported by number while the valid row is saved', async () => {
  const invalidRows = [SUGAR_ROW, 'NCC9;A2;Muối;Gia vị;gói;20;5000', 'NCC1;A3;Muối;Gia vị;gói;1.200;5000'];

  const { exitCode, output } = await importLines('products', [PRODUCT_HEADER, SUGAR_ROW, ...invalidRows], '--json');

  expect(exitCode).toBe(1);
  expect(JSON.parse(output)).toMatchObject({
    savedCount: 1,
    rowErrors: [
      { rowNumber: 3, code: 'duplicate_key' },
      { rowNumber: 4, code: 'unknown_supplier' },
      { rowNumber: 5, code: 'ambiguous_number', column: 'Quy cách' },
    ],
  });
});

test('progress is reported after each batch', async () => {
  const rows = Array.from({ length: 501 }, (_, index) => SUGAR_ROW.replace('A1', `A${index}`));

  expect((await importLines('products', [PRODUCT_HEADER, ...rows])).errorOutput).toBe(
    'Saved 500 of 501 products\nSaved 501 of 501 products\n',
  );
});

test('--dry-run saves nothing', async () => {
  const { output } = await importLines('products', [PRODUCT_HEADER, SUGAR_ROW], '--dry-run');

  expect(output).toBe('Valid rows: 1. Saved: 0. Rejected: 0.\n');
  expect(await server.database.$count(catalogProducts)).toBe(0);
});

test('an unknown column is named in a warning', async () => {
  const { errorOutput } = await importLines('products', [`${PRODUCT_HEADER};barcod`, `${SUGAR_ROW};893`]);

  expect(errorOutput).toContain('ignored the columns ["barcod"]');
});
