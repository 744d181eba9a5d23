import { getBusinessDate } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { getInvoiceSeries } from './InvoiceDocument';
import { allocateInvoiceNumber } from './invoiceNumbers';
import { invoices, type InvoiceRow } from './tables';

type InvoiceFields = Pick<
  InvoiceRow,
  'saleId' | 'originalId' | 'sellerTaxCode' | 'form' | 'content' | 'signatureRequestId'
>;

/**
 * Stores a pending invoice, enqueues its submission and returns its id. The retry of `rejectedRow` keeps that row's
 * id, and also its number and date unless the seller or the form has changed.
 */
export async function startAttempt(
  { transaction, shopId }: ShopTransaction,
  fields: InvoiceFields,
  rejectedRow: InvoiceRow | undefined,
  now: Date,
): Promise<string> {
  const { sellerTaxCode, form } = fields;
  const keepsNumber = rejectedRow?.sellerTaxCode === sellerTaxCode && rejectedRow.form === form;
  const date = keepsNumber ? rejectedRow.date : getBusinessDate(now);
  const series = getInvoiceSeries(date);
  const number = keepsNumber
    ? rejectedRow.number
    : await allocateInvoiceNumber(transaction, { sellerTaxCode, form, series });
  const id = rejectedRow?.id ?? randomUUID();
  const attemptId = randomUUID();
  const attempt = { ...fields, date, series, number, attemptId, status: 'pending', errorMessage: null } as const;
  await transaction
    .insert(invoices)
    .values({ shopId, id, createdAt: now, ...attempt })
    .onConflictDoUpdate({ target: [invoices.shopId, invoices.id], set: attempt });
  await enqueueJob(transaction, 'submitInvoice', { shopId, id, attemptId, pollCount: 0 });
  return id;
}
