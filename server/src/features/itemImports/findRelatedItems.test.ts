import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createTestItem, itemInput } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { itemBarcodes, items } from '../items/tables';
import { findRelatedItems } from './findRelatedItems';
import { findStoredItems } from './findStoredItems';
import type { FileItem } from './groupItemRows';
import { identifyItems, type IdentifiedItem } from './identifyItems';
import { planImport } from './planImport';

const server = await createTestServer();

const itemIds = [1, 2, 3, 4, 5].map(number => `00000000-0000-4000-8000-00000000000${number}`);
const barcodesArbitrary = fc.subarray(['1', '2', '3', '4', '012345678905', '0012345678905'], { maxLength: 2 });
const fieldArbitraries = {
  name: fc.constantFrom('Đường', 'ĐƯỜNG', 'Cà', 'Cá', 'NULL', 'Ống 1" \\ {a,b}'),
  unit: fc.constantFrom('kg', 'KG', 'gói'),
  barcodes: barcodesArbitrary,
  sellingUnits: fc.array(
    barcodesArbitrary.map(barcodes => ({ unit: 'thùng', factor: 24, sellPriceVnd: 1, barcodes })),
    { maxLength: 1 },
  ),
};
const storedItemsArbitrary = fc.tuple(
  ...itemIds.map(id =>
    fc.record({ ...fieldArbitraries, id: fc.constant(id), deleted: fc.constantFrom(false, false, true) }),
  ),
);
const fileItemsArbitrary = fc.array(
  fc.record({ ...fieldArbitraries, code: fc.constantFrom('SP1', ...itemIds) }, { requiredKeys: ['name'] }),
  { minLength: 1, maxLength: 2 },
);

function buildRows(fileItems: Partial<FileItem>[]): Promise<IdentifiedItem[]> {
  const defaults = { name: 'Muối', sellPriceVnd: 5000, barcodes: [], sellingUnits: [] };
  return identifyItems(fileItems.map((fields, index) => ({ rowNumber: index + 1, value: { ...defaults, ...fields } })));
}

test('an item that no row names is not loaded', async () => {
  const { client, shop } = await createTestShop(server);
  const { id } = await createTestItem(client, { name: 'Muối' });
  await createTestItem(client, { name: 'Tiêu', barcodes: ['111'] });
  const rows = await buildRows([{ name: 'Muối' }]);

  expect(await findRelatedItems(server.database, shop.id, rows)).toMatchObject([{ item: { id } }]);
});

test("the related items give the same plan as all of the shop's items", async () => {
  const { database } = server;
  const shopId = (await createTestShop(server)).shop.id;

  await fc.assert(
    fc.asyncProperty(storedItemsArbitrary, fileItemsArbitrary, async (storedItems, fileItems) => {
      await database.delete(items).where(eq(items.shopId, shopId));
      await database.delete(itemBarcodes).where(eq(itemBarcodes.shopId, shopId));
      await database.insert(items).values(storedItems.map(item => ({ ...itemInput, ...item, shopId })));
      const allItems = await findStoredItems(database, shopId, itemIds);
      const rows = await buildRows(fileItems);

      const relatedItems = await findRelatedItems(database, shopId, rows);

      expect(await planImport(rows, relatedItems)).toEqual(await planImport(rows, allItems));
    }),
    { seed: 20270110 },
  );
});
