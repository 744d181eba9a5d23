import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import {
  cancelTestInvoice,
  createSigningShop,
  createTestInvoice,
  fetchInvoice,
  type SigningShop,
} from '../../../test/invoices';
import { postReturn } from '../../../test/returns';
import { runDueJobs } from '../../../test/runDueJobs';
import { createTestSale } from '../../../test/sales';
import { signatureRequests } from '../signatures/tables';

const server = await createTestServer();

/** An issued invoice for 3 × 10,000 VND. */
async function createInvoicedSale(): Promise<SigningShop & { saleId: string; invoiceId: string }> {
  const shop = await createSigningShop(server);
  const { id: saleId } = await createTestSale(shop.client, { lines: [{ qty: 3 }] });
  return { ...shop, saleId, invoiceId: (await createTestInvoice(server, shop.client, { saleId })).id };
}

test('a return issues a negative adjustment, and the invoice stays issued', async () => {
  const { client, saleId, invoiceId } = await createInvoicedSale();

  await postReturn(client, saleId);
  await runDueJobs(server);

  expect(await fetchInvoice(client, invoiceId)).toMatchObject({
    status: 'issued',
    adjustments: [{ adjustmentReason: 'return', status: 'issued', totalVnd: -10_000 }],
  });
});

test('an invoice that is issued after a return is adjusted', async () => {
  const { client } = await createSigningShop(server);
  const { id: saleId } = await createTestSale(client, { lines: [{ qty: 3 }] });
  await postReturn(client, saleId);

  const invoice = await createTestInvoice(server, client, { saleId });

  expect(invoice).toMatchObject({ totalVnd: 30_000, adjustments: [{ totalVnd: -10_000 }] });
});

test('a cancellation takes back only what was not returned', async () => {
  const { client, saleId, invoiceId } = await createInvoicedSale();
  await postReturn(client, saleId);
  await runDueJobs(server);

  const { adjustments } = await cancelTestInvoice(server, client, invoiceId);

  expect(adjustments).toMatchObject([{ totalVnd: -10_000 }, { totalVnd: -20_000 }]);
});

test('a cancellation is rejected while a return adjustment is pending', async () => {
  const { client, saleId, invoiceId } = await createInvoicedSale();
  await postReturn(client, saleId);

  expectError(await client.post(`/invoices/${invoiceId}/cancel`), 409, 'invoice_adjustment_pending');
});

test('a return during a pending cancellation adds no adjustment', async () => {
  const { client, saleId, invoiceId } = await createInvoicedSale();
  await client.post(`/invoices/${invoiceId}/cancel`);

  await postReturn(client, saleId);
  await runDueJobs(server);

  expect((await fetchInvoice(client, invoiceId)).adjustments).toMatchObject([{ totalVnd: -30_000 }]);
});

test('a rejected adjustment is issued by a retry', async () => {
  const { client, saleId, taxCode } = await createInvoicedSale();
  server.invoiceIssuer.modesByTaxCode.set(taxCode, 'reject');
  await postReturn(client, saleId);
  await runDueJobs(server);
  expect((await pullChanges(client)).records.saleReturns).toMatchObject([{ adjustmentStatus: 'rejected' }]);
  server.invoiceIssuer.modesByTaxCode.set(taxCode, 'accept');

  await client.post(`/sales/${saleId}/return-adjustments`);
  await runDueJobs(server);

  expect((await pullChanges(client)).records.saleReturns).toMatchObject([{ adjustmentStatus: 'issued' }]);
});

test('with an expired signature, a return is accepted without an adjustment', async () => {
  const { client, saleId, taxCode, invoiceId } = await createInvoicedSale();
  await server.database
    .update(signatureRequests)
    .set({ validUntil: '2027-01-09' })
    .where(eq(signatureRequests.taxCode, taxCode));

  const { status } = await postReturn(client, saleId);

  expect(status).toBe(200);
  expect((await fetchInvoice(client, invoiceId)).adjustments).toEqual([]);
});
