import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createTestCustomer, getDebt } from '../../../test/customers';
import { expectError } from '../../../test/expectError';
import { createTestItem, getStock } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { postReturn } from '../../../test/returns';
import { createTestSale, getDayTotals } from '../../../test/sales';

const server = await createTestServer();
const voidRequest = { reason: 'Tính nhầm' };

test('after selling 2, the third return of 1 is rejected', async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client, { lines: [{ qty: 2 }] });
  await postReturn(client, sale.id);
  await postReturn(client, sale.id);

  expectError(await postReturn(client, sale.id), 409, 'return_exceeds_sale');
});

test('of two concurrent returns of the last unit, one is accepted', async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client);

  const responses = await Promise.all([1, 2].map(() => postReturn(client, sale.id)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('a line of 40,000 in a sale of 100,000 with a discount of 10,000 refunds 36,000', async () => {
  const { client } = await createTestShop(server);
  const lines = [{ unitPriceVnd: 60_000 }, { unitPriceVnd: 40_000 }];
  const sale = await createTestSale(client, { lines, discountVnd: 10_000 });

  const { body } = await postReturn(client, sale.id, { lines: [{ lineIndex: 1, qty: 1 }] });

  expect(body).toMatchObject({ returns: [{ totalVnd: 36_000 }] });
});

test('returns of one unit at a time sum to exactly what was paid', async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client, { lines: [{ qty: 3, costVnd: 7_000 }], discountVnd: 1_000 });

  await Promise.all([1, 2, 3].map(() => postReturn(client, sale.id)));

  expect(await getDayTotals(client)).toMatchObject({
    salesVnd: 0,
    vatVnd: 0,
    costOfGoodsVnd: 0,
    refundCashVnd: 29_000,
  });
});

test("a return lowers revenue and VAT on its own date, not the sale's", async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client, { createdAt: '2027-01-08T03:00:00Z' });

  await postReturn(client, sale.id);

  expect(await getDayTotals(client)).toMatchObject({ salesVnd: -10_000, vatVnd: -741 });
});

test.each([
  { restocks: true, expectedStock: 42, expectedCostVnd: 6_000 },
  { restocks: false, expectedStock: 36, expectedCostVnd: 12_000 },
])(
  'a pack of 6 with restocks $restocks leaves $expectedStock',
  async ({ restocks, expectedStock, expectedCostVnd }) => {
    const { client } = await createTestShop(server);
    const item = await createTestItem(client, { stock: 48 });
    const sale = await createTestSale(client, { lines: [{ itemId: item.id, qty: 2, factor: 6, costVnd: 1_000 }] });

    await postReturn(client, sale.id, { restocks });

    expect(await getStock(client, item.id)).toBe(expectedStock);
    expect(await getDayTotals(client)).toMatchObject({ costOfGoodsVnd: expectedCostVnd });
  },
);

test('the credit part of a refund lowers the debt', async () => {
  const { client } = await createTestShop(server);
  const { id: customerId } = await createTestCustomer(client);
  const sale = await createTestSale(client, { creditVnd: 4_000, customerId });

  await postReturn(client, sale.id, { creditVnd: 4_000 });

  expect(await getDebt(client, customerId)).toBe(0);
  expect(await getDayTotals(client)).toMatchObject({ refundCreditVnd: 4_000, refundCashVnd: 6_000 });
});

test('a replay is accepted and refunds once', async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client);
  const id = randomUUID();
  await postReturn(client, sale.id, { id });

  expect((await postReturn(client, sale.id, { id })).status).toBe(200);
  expect(await getDayTotals(client)).toMatchObject({ refundCashVnd: 10_000 });
});

test.each([
  { lines: [] },
  { lines: [{ lineIndex: 1, qty: 1 }] },
  { lines: [{ lineIndex: 0, qty: -1 }] },
  { lines: [0, 0].map(lineIndex => ({ lineIndex, qty: 1 })) },
])('%j is rejected', async input => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client);

  expectError(await postReturn(client, sale.id, input), 400, 'return_lines_invalid');
});

test('a voided sale cannot be returned', async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client);
  await client.post(`/sales/${sale.id}/void`, voidRequest);

  expectError(await postReturn(client, sale.id), 409, 'return_sale_voided');
});

test('a sale with a return cannot be voided', async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client, { lines: [{ qty: 2 }] });
  await postReturn(client, sale.id);

  expectError(await client.post(`/sales/${sale.id}/void`, voidRequest), 409, 'sale_has_returns');
});

test("a shop cannot return another shop's sale", async () => {
  const sale = await createTestSale((await createTestShop(server)).client);

  expectError(await postReturn((await createTestShop(server)).client, sale.id), 404, 'not_found');
});
