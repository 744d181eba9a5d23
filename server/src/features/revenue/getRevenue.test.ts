import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';
import { createTestSale, getDayTotals } from '../../../test/sales';
import type { Revenue } from './schemas';

const server = await createTestServer();

async function getSalesByStartDate(client: ApiClient, query: string): Promise<Record<string, number>> {
  const { body } = await client.get<Revenue>(`/revenue?${query}`);
  return Object.fromEntries(body.buckets.map(bucket => [bucket.startDate, bucket.salesVnd]));
}

test('days change at midnight in UTC+7, and empty days are listed', async () => {
  const { client } = await createTestShop(server);
  await createTestSale(client, { createdAt: '2027-01-09T17:00:00Z' });

  expect(await getSalesByStartDate(client, 'from=2027-01-09&to=2027-01-10')).toEqual({
    '2027-01-09': 0,
    '2027-01-10': 10_000,
  });
});

test('weeks start on Monday', async () => {
  const { client } = await createTestShop(server);
  await createTestSale(client, { createdAt: '2027-01-10T23:00:00+07:00' });
  await createTestSale(client, { createdAt: '2027-01-11T06:00:00+07:00', lines: [{ qty: 2 }] });

  expect(await getSalesByStartDate(client, 'from=2027-01-04&to=2027-01-17&interval=week')).toEqual({
    '2027-01-04': 10_000,
    '2027-01-11': 20_000,
  });
});

test('a sale made on 31 March and synced on 2 April belongs to March', async () => {
  const { client } = await createTestShop(server);
  server.clock.setTime('2027-04-02T09:00:00+07:00');

  await createTestSale(client, { createdAt: '2027-03-31T21:00:00+07:00' });

  expect(await getSalesByStartDate(client, 'from=2027-03-01&to=2027-04-30&interval=month')).toEqual({
    '2027-03-01': 10_000,
    '2027-04-01': 0,
  });
});

test('revenue is split into cash, transfer and credit', async () => {
  const { client } = await createTestShop(server);
  await createTestSale(client, { payMethod: 'transfer' });
  await createTestSale(client, { creditVnd: 3000, customerId: randomUUID() });

  expect(await getDayTotals(client)).toMatchObject({
    salesVnd: 20_000,
    transferVnd: 10_000,
    cashVnd: 7000,
    creditVnd: 3000,
  });
});

test("another shop's sales are not counted", async () => {
  await createTestSale((await createTestShop(server)).client);

  expect(await getDayTotals((await createTestShop(server)).client)).toMatchObject({ salesVnd: 0 });
});

test.each(['from=2027-01-10&to=2027-01-09', 'from=2000-01-01&to=2099-01-01', 'from=2027-02-30&to=2027-03-01'])(
  'the range %s is rejected',
  async query => {
    const { client } = await createTestShop(server);

    expectError(await client.get(`/revenue?${query}`), 400, 'validation_failed');
  },
);
