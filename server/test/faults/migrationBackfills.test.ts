import { sql } from 'drizzle-orm';
import { json } from 'node:stream/consumers';
import { afterAll, expect, inject, test } from 'vitest';
import { createTemporaryDatabase, getDatabaseName } from '../../dev/databaseAdmin';
import { connectDatabase } from '../../src/database/database';
import { getOnlyRow } from '../../src/database/getOnlyRow';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { previewImport } from '../../src/features/itemImports/previewImport';
import type { ImportPreview } from '../../src/features/itemImports/schemas';
import { getStockHistory } from '../../src/features/stock/getStockHistory';
import { createTestServer } from '../createTestServer';
import { applyFirstMigrations, loadDatabase } from './databaseFixture';
import fixture from './fixtures/database.json' with { type: 'json' };

const server = await createTestServer();
const databaseUrl = await createTemporaryDatabase(getDatabaseName(inject('templateDatabaseUrl')));
const database = connectDatabase(databaseUrl, server.logger);
afterAll(() => database.$client.end());
const { id: itemId, shop_id: shopId } = getOnlyRow(
  fixture.rowsByTable.items.filter(item => item.name === 'Coca-Cola lon'),
);

// In the first release's schema, the item gets barcodes and 30 movements besides its 4.
await applyFirstMigrations(database, 1);
await loadDatabase(database, fixture);
await database.execute(sql`
  update items set barcodes = '["111"]',
    selling_units = '[{"unit": "thùng", "factor": 24, "sellPriceVnd": 230000, "barcodes": ["222"]}]'
  where id = ${itemId}`);
await database.execute(sql`
  insert into stock_movements (shop_id, item_id, source_id, kind, stock_thousandths, created_at)
  select ${shopId}, ${itemId}, gen_random_uuid(), 'count', 0, '2027-01-01' from generate_series(1, 30)`);
await migrateDatabase(database);

async function previewRow(line: string): Promise<ImportPreview> {
  const content = Buffer.from(`Tên hàng,Giá bán,Mã vạch\n${line}`);
  return (await json(await previewImport({ ...server, database }, shopId, content, {}))) as ImportPreview;
}

test('an import finds a stored item by its barcode', async () => {
  expect((await previewRow('Nước ngọt,10000,111')).items).toMatchObject([{ id: itemId }]);
});

test("an import finds the barcode of a stored item's selling unit", async () => {
  expect((await previewRow('Pepsi,10000,222')).rowErrors).toMatchObject([{ otherItemName: 'Coca-Cola lon' }]);
});

test("the history's cursor counts the stored movements", async () => {
  expect((await getStockHistory(database, shopId, itemId, undefined)).nextCursor).toBe(5);
});
