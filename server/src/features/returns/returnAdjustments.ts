import { chooseSignature, getBusinessDate, splitInvoiceLines, type InvoiceLine } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction, type ShopTransaction } from '../changes/runShopTransaction';
import { getInvoiceRow, listAdjustmentRows } from '../invoices/findInvoices';
import { startAdjustment } from '../invoices/startAdjustment';
import type { InvoiceRow } from '../invoices/tables';
import { getSale } from '../sales/findSales';
import { listShopRequestRows } from '../signatures/findSignatureRequests';
import { listAdjustedReturns, listSaleReturns } from './findReturns';
import type { SaleReturnRecord } from './schemas';
import { saleReturns } from './tables';

/** Returns the sale's invoice if it is issued and its cancellation is not pending. */
async function findAdjustableInvoice(database: Queryable, shopId: string, saleId: string): Promise<InvoiceRow | null> {
  const { invoiceId, invoiceStatus } = await getSale(database, shopId, saleId);
  if (!invoiceId || invoiceStatus !== 'issued') {
    return null;
  }
  const original = await getInvoiceRow(database, shopId, invoiceId);
  const isCancelling = (await listAdjustmentRows(database, original)).some(
    row => row.status === 'pending' && row.content.adjustment?.reason === 'cancellation',
  );
  return isCancelling ? null : original;
}

async function startAdjustments(
  shopTransaction: ShopTransaction,
  original: InvoiceRow,
  { now, retriesRejected }: { now: Date; retriesRejected: boolean },
): Promise<void> {
  const { transaction, shopId, markChanged } = shopTransaction;
  for (const { saleReturn, adjustment } of await listAdjustedReturns(transaction, shopId, original.saleId)) {
    // An adjustment of an earlier, cancelled invoice does not count.
    const currentRow = adjustment?.originalId === original.id ? adjustment : undefined;
    if (!currentRow || (retriesRejected && currentRow.status === 'rejected')) {
      const lines = splitInvoiceLines(original.content.lines, saleReturn.lines).returnedLines;
      const input = { reason: 'return', lines, rejectedRow: currentRow } as const;
      const adjustmentId = await startAdjustment(shopTransaction, original, input, now);
      await transaction
        .update(saleReturns)
        .set({ adjustmentId })
        .where(and(eq(saleReturns.shopId, shopId), eq(saleReturns.id, saleReturn.id)));
      markChanged('saleReturns', [saleReturn.id]);
    }
  }
}

/**
 * Runs after each return and after each answer to one of the sale's invoices. It publishes the returns and starts
 * their missing adjustments. Without an active signature it starts none, because the refund has already been paid.
 */
export async function updateReturnAdjustments(
  shopTransaction: ShopTransaction,
  saleId: string,
  now: Date,
): Promise<void> {
  const { transaction, shopId, markChanged } = shopTransaction;
  const returnIds = (await listSaleReturns(transaction, shopId, saleId)).map(saleReturn => saleReturn.id);
  markChanged('saleReturns', returnIds);
  const original = returnIds.length > 0 ? await findAdjustableInvoice(transaction, shopId, saleId) : null;
  if (!original) {
    return;
  }
  const requests = await listShopRequestRows(transaction, shopId);
  if (!chooseSignature(requests, original.sellerTaxCode, getBusinessDate(now)).violation) {
    await startAdjustments(shopTransaction, original, { now, retriesRejected: false });
  }
}

export function retryReturnAdjustments(
  { database, clock }: Dependencies,
  shopId: string,
  saleId: string,
): Promise<SaleReturnRecord[]> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const original = await findAdjustableInvoice(shopTransaction.transaction, shopId, saleId);
    if (!original) {
      const message = `Sale ${saleId} has no issued invoice, or its cancellation is pending`;
      throw new ApiError(409, 'invoice_not_adjustable', message);
    }
    await startAdjustments(shopTransaction, original, { now: clock.now(), retriesRejected: true });
    return listSaleReturns(shopTransaction.transaction, shopId, saleId);
  });
}

/** Returns what a cancellation takes back: the invoice's lines, less its issued return adjustments. */
export async function getCancellableLines(database: Queryable, original: InvoiceRow): Promise<InvoiceLine[]> {
  const adjustedReturns = (await listAdjustedReturns(database, original.shopId, original.saleId))
    .filter(({ adjustment }) => adjustment?.originalId === original.id && adjustment.status !== 'rejected')
    .map(row => row.saleReturn);
  if (adjustedReturns.some(saleReturn => saleReturn.adjustmentStatus === 'pending')) {
    throw new ApiError(409, 'invoice_adjustment_pending', `Invoice ${original.id} has a pending return adjustment`);
  }
  const returnLines = adjustedReturns.flatMap(saleReturn => saleReturn.lines);
  const { remainingLines } = splitInvoiceLines(original.content.lines, returnLines);
  if (remainingLines.length === 0) {
    throw new ApiError(409, 'invoice_fully_returned', `Every line of invoice ${original.id} is already adjusted`);
  }
  return remainingLines;
}
