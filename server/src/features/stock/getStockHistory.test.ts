import { expect, test } from 'vitest';
import { getSuccessBody, type ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestItem } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { createTestPurchase } from '../../../test/purchases';
import { buildSale, createTestSale, uploadSales } from '../../../test/sales';
import type { StockHistoryPage } from './schemas';

const server = await createTestServer();

async function getHistory(client: ApiClient, itemId: string, query = ''): Promise<StockHistoryPage> {
  return getSuccessBody(await client.get<StockHistoryPage>(`/items/${itemId}/stock-movements${query}`));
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
  const { id: itemId } = await createTestItem(client);
  await uploadSales(
    client,
    Array.from({ length: 32 }, () => buildSale({ lines: [{ itemId }] })),
  );
  const { nextCursor } = await getHistory(client, itemId);

  expect(await getHistory(client, itemId, `?cursor=${nextCursor}`)).toMatchObject({
    movements: [{ balanceThousandths: -2_000 }, { balanceThousandths: -1_000 }],
    nextCursor: null,
  });
});

test("a shop cannot read another shop's movements", async () => {
  const item = await createTestItem((await createTestShop(server)).client, { stock: 5 });
  const { client: otherClient } = await createTestShop(server);

  expectError(await otherClient.get(`/items/${item.id}/stock-movements`), 404, 'not_found');
});
