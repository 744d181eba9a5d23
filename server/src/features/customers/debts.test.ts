import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { ApiClient } from '../../../test/ApiClient';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { buildDebtEntry, createTestCustomer, getDebt } from '../../../test/customers';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';
import { createTestSale, getDayTotals, uploadSales } from '../../../test/sales';
import type { Sale } from '../sales/schemas';

const server = await createTestServer();

/** A sale of 150,000 VND, of which the customer owes 100,000. */
async function createCreditSale(): Promise<{ client: ApiClient; customerId: string; sale: Sale }> {
  const { client } = await createTestShop(server);
  const { id: customerId } = await createTestCustomer(client);
  const sale = await createTestSale(client, { lines: [{ qty: 15 }], creditVnd: 100_000, customerId });
  return { client, customerId, sale };
}

test("a customer's phone is stored as E.164", async () => {
  const { client } = await createTestShop(server);

  await client.put(`/customers/${randomUUID()}`, { name: 'Chú Tư', phone: '0912.345.678' });

  expect((await pullChanges(client)).records.customers).toMatchObject([{ name: 'Chú Tư', phone: '+84912345678' }]);
});

test('a repayment lowers the debt and is not revenue', async () => {
  const { client, customerId } = await createCreditSale();

  await client.post('/debt-entries', buildDebtEntry(customerId, { payMethod: 'transfer' }));

  expect(await getDebt(client, customerId)).toBe(40_000);
  expect(await getDayTotals(client)).toMatchObject({
    salesVnd: 150_000,
    cashVnd: 50_000,
    repaymentTransferVnd: 60_000,
  });
});

test('an opening balance raises the debt and no daily total', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestCustomer(client);

  await client.post('/debt-entries', buildDebtEntry(id, { kind: 'opening', amountVnd: 500_000 }));

  expect(await getDebt(client, id)).toBe(500_000);
  expect(await getDayTotals(client)).toMatchObject({ salesVnd: 0, creditVnd: 0, repaymentCashVnd: 0 });
});

test('a replayed repayment counts once', async () => {
  const { client, customerId } = await createCreditSale();
  const repayment = buildDebtEntry(customerId);

  await Promise.all([1, 2].map(() => client.post('/debt-entries', repayment)));

  expect(await getDayTotals(client)).toMatchObject({ repaymentCashVnd: 60_000 });
});

test('a known id with another amount is rejected', async () => {
  const { client, customerId } = await createCreditSale();
  const repayment = buildDebtEntry(customerId);
  await client.post('/debt-entries', repayment);

  expectError(await client.post('/debt-entries', { ...repayment, amountVnd: 1 }), 409, 'debt_entry_conflict');
});

test.each([0, -1, 0.5, 1e13])('amountVnd %d is rejected', async amountVnd => {
  const { client, customerId } = await createCreditSale();

  expectError(await client.post('/debt-entries', buildDebtEntry(customerId, { amountVnd })), 400, 'validation_failed');
});

test("concurrent voids and a replay of the sale reverse the sale's debt once", async () => {
  const { client, customerId, sale } = await createCreditSale();

  await Promise.all([1, 2].map(() => client.post(`/sales/${sale.id}/void`, { reason: 'Tính nhầm' })));
  await uploadSales(client, [sale]);

  expect(await getDebt(client, customerId)).toBe(0);
});

test('concurrent voids reverse a repayment once', async () => {
  const { client, customerId } = await createCreditSale();
  const repayment = buildDebtEntry(customerId);
  await client.post('/debt-entries', repayment);

  await Promise.all([1, 2].map(() => client.post(`/debt-entries/${repayment.id}/void`)));

  expect(await getDebt(client, customerId)).toBe(100_000);
  expect(await getDayTotals(client)).toMatchObject({ repaymentCashVnd: 0 });
});

test("a sale's entry cannot be voided without the sale", async () => {
  const { client, sale } = await createCreditSale();

  expectError(await client.post(`/debt-entries/${sale.id}/void`), 409, 'debt_entry_not_voidable');
});

test("a shop cannot record an entry for another shop's customer", async () => {
  const { customerId } = await createCreditSale();
  const { client: otherClient } = await createTestShop(server);

  expectError(await otherClient.post('/debt-entries', buildDebtEntry(customerId)), 404, 'not_found');
});
