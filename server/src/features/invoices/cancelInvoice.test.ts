import { describe, expect, test } from 'vitest';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { cancelTestInvoice, createSigningShop, createTestInvoice, fetchInvoice } from '../../../test/invoices';
import { runDueJobs } from '../../../test/runDueJobs';
import { createTestSale } from '../../../test/sales';
import { runShopTransaction } from '../changes/runShopTransaction';
import { getInvoiceRow } from './findInvoices';
import { startAdjustment } from './startAdjustment';

const server = await createTestServer();
const voidRequest = { reason: 'Nhầm' };

test('a cancellation is a negative adjustment with its own number, sent once', async () => {
  const { client } = await createSigningShop(server);
  const { id } = await createTestInvoice(server, client);
  await cancelTestInvoice(server, client, id);

  expect(await cancelTestInvoice(server, client, id)).toMatchObject({
    status: 'cancelled',
    number: '00000001',
    adjustments: [{ adjustmentReason: 'cancellation', status: 'issued', number: '00000002', totalVnd: -10_000 }],
  });
});

test.each(['pending', 'reject'] as const)('the invoice stays issued while the issuer mode is %s', async mode => {
  const { client, taxCode } = await createSigningShop(server);
  const { id } = await createTestInvoice(server, client);
  server.invoiceIssuer.modesByTaxCode.set(taxCode, mode);

  expect(await cancelTestInvoice(server, client, id)).toMatchObject({ status: 'issued' });
});

test('a rejected cancellation is retried with the same number', async () => {
  const { client, taxCode } = await createSigningShop(server);
  const { id } = await createTestInvoice(server, client);
  server.invoiceIssuer.modesByTaxCode.set(taxCode, 'reject');
  await cancelTestInvoice(server, client, id);
  server.invoiceIssuer.modesByTaxCode.set(taxCode, 'accept');

  expect(await cancelTestInvoice(server, client, id)).toMatchObject({
    status: 'cancelled',
    adjustments: [{ number: '00000002' }],
  });
});

test.each(['pending', 'reject'] as const)('an invoice that met the issuer mode %s cannot be cancelled', async mode => {
  const { client } = await createSigningShop(server, { mode });
  const { id } = await createTestInvoice(server, client);

  expectError(await client.post(`/invoices/${id}/cancel`), 409, 'invoice_not_cancellable');
});

test('an adjustment cannot be cancelled', async () => {
  const { client } = await createSigningShop(server);
  const { adjustments } = await cancelTestInvoice(server, client, (await createTestInvoice(server, client)).id);

  expectError(await client.post(`/invoices/${adjustments[0]?.id}/cancel`), 409, 'invoice_not_cancellable');
});

test('after a cancellation, the sale gets a new invoice with a new number', async () => {
  const { client } = await createSigningShop(server);
  const { id, saleId } = await createTestInvoice(server, client);
  await cancelTestInvoice(server, client, id);

  expect(await createTestInvoice(server, client, { saleId })).toMatchObject({ status: 'issued', number: '00000003' });
});

test('the change feed reports the cancellation for a sale older than 90 days', async () => {
  const { client } = await createSigningShop(server);
  const { id } = await createTestInvoice(server, client);
  server.clock.advanceTime({ days: 100 });

  await cancelTestInvoice(server, client, id);

  expect((await pullChanges(client)).records.sales).toMatchObject([{ invoiceStatus: 'cancelled' }]);
});

test('an adjustment for some lines leaves the invoice issued', async () => {
  const { client, shop } = await createSigningShop(server);
  const saleId = (await createTestSale(client, { lines: [{ unitPriceVnd: 7000 }, {}] })).id;
  const { id } = await createTestInvoice(server, client, { saleId });
  const original = await getInvoiceRow(server.database, shop.id, id);

  await runShopTransaction(server.database, shop.id, shopTransaction =>
    startAdjustment(
      shopTransaction,
      original,
      { reason: 'return', lines: original.content.lines.slice(0, 1) },
      server.clock.now(),
    ),
  );
  await runDueJobs(server);

  expect(await fetchInvoice(client, id)).toMatchObject({
    status: 'issued',
    adjustments: [{ adjustmentReason: 'return', status: 'issued', totalVnd: -7000 }],
  });
});

describe('voiding the sale', () => {
  test.each(['pending', 'accept'] as const)('is rejected after an invoice met the issuer mode %s', async mode => {
    const { client } = await createSigningShop(server, { mode });
    const { saleId } = await createTestInvoice(server, client);

    expectError(await client.post(`/sales/${saleId}/void`, voidRequest), 409, 'sale_has_invoice');
  });

  test('succeeds after the invoice was rejected', async () => {
    const { client } = await createSigningShop(server, { mode: 'reject' });
    const { saleId } = await createTestInvoice(server, client);

    expect((await client.post(`/sales/${saleId}/void`, voidRequest)).body).toMatchObject({ status: 'voided' });
  });

  test('succeeds after the invoice was cancelled', async () => {
    const { client } = await createSigningShop(server);
    const { id, saleId } = await createTestInvoice(server, client);
    await cancelTestInvoice(server, client, id);

    expect((await client.post(`/sales/${saleId}/void`, voidRequest)).body).toMatchObject({ status: 'voided' });
  });
});
