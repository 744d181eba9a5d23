import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { getSuccessBody, type ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestItem } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { createTestPurchase } from '../../../test/purchases';
import { buildSale, createTestSale, uploadSales } from '../../../test/sales';
import type { StockHistoryPage } from './schemas';
import { stockLevels } from './tables';

const server = await createTestServer();

async function getHistory(client: ApiClient, itemId: string, query = ''): Promise<StockHistoryPage> {
  return getSuccessBody(await client.get<StockHistoryPage>(`/items/${itemId}/stock-movements${query}`));
}

async function createItemWithSales(client: ApiClient, saleCount: number): Promise<string> {
  const { id: itemId } = await createTestItem(client);
  await uploadSales(
    client,
    Array.from({ length: saleCount }, () => buildSale({ lines: [{ itemId }] })),
  );
  return itemId;
}

test('movements are listed by their time, newest first, each with the stock that it left', async () => {
  const { client } = await createTestShop(server);
  const { id: itemId } = await createTestItem(client);
  await createTestSale(client, { lines: [{ itemId, qty: 7 }], receiptNumber: 'A0001' });
  await createTestPurchase(client, itemId, { createdAt: '2027-01-09T08:00:00+07:00' });

  expect(await getHistory(client, itemId)).toMatchObject({
    movements: [
      { kind: 'sale', stockThousandths: -7_000, balanceThousandths: 41_000, receiptNumber: 'A0001', purchase: null },
      { kind: 'receipt', stockThousandths: 48_000, balanceThousandths: 48_000, purchase: { qty: 2, unit: 'thùng' } },
    ],
    nextCursor: null,
  });
});

test('the second page continues the first, also among movements of one instant', async () => {
  const { client } = await createTestShop(server);
  const itemId = await createItemWithSales(client, 32);
  const { nextCursor } = await getHistory(client, itemId);

  expect(await getHistory(client, itemId, `?cursor=${nextCursor}`)).toMatchObject({
    movements: [{ balanceThousandths: -2_000 }, { balanceThousandths: -1_000 }],
    nextCursor: null,
  });
});

test('a sale between two pages does not shift the second one', async () => {
  const { client } = await createTestShop(server);
  const itemId = await createItemWithSales(client, 31);
  const { nextCursor } = await getHistory(client, itemId);

  await createTestSale(client, { lines: [{ itemId }], createdAt: '2027-01-10T11:00:00+07:00' });

  expect((await getHistory(client, itemId, `?cursor=${nextCursor}`)).movements).toMatchObject([
    { balanceThousandths: -1_000 },
  ]);
});

test('a full last page has no cursor', async () => {
  const { client } = await createTestShop(server);

  expect((await getHistory(client, await createItemWithSales(client, 30))).nextCursor).toBeNull();
});

test('movements that an older release did not count are listed', async () => {
  const { client } = await createTestShop(server);
  const itemId = await createItemWithSales(client, 31);
  await server.database.update(stockLevels).set({ movementCount: 0 }).where(eq(stockLevels.itemId, itemId));
  const { nextCursor } = await getHistory(client, itemId);

  expect((await getHistory(client, itemId, `?cursor=${nextCursor}`)).movements).toHaveLength(1);
});

test("a shop cannot read another shop's movements", async () => {
  const item = await createTestItem((await createTestShop(server)).client, { stock: 5 });
  const { client: otherClient } = await createTestShop(server);

  expectError(await otherClient.get(`/items/${item.id}/stock-movements`), 404, 'not_found');
});
