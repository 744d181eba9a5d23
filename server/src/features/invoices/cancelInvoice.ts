import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { getCancellableLines } from '../returns/returnAdjustments';
import { getInvoice, getInvoiceRow, listAdjustmentRows } from './findInvoices';
import type { Invoice } from './schemas';
import { startAdjustment } from './startAdjustment';

/**
 * Starts an adjustment that takes back every unreturned line. The invoice stays issued until that adjustment is.
 * A repeated call changes nothing, except that it retries a rejected cancellation.
 */
export function cancelInvoice({ database, clock }: Dependencies, shopId: string, id: string): Promise<Invoice> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const { transaction } = shopTransaction;
    const row = await getInvoiceRow(transaction, shopId, id);
    if (row.issuedAt === null || row.originalId !== null) {
      const state = row.originalId === null ? row.status : 'an adjustment';
      throw new ApiError(409, 'invoice_not_cancellable', `Invoice ${id} is ${state}; expected an issued original`);
    }
    const adjustmentRows = await listAdjustmentRows(transaction, row);
    const cancellation = adjustmentRows.find(({ content }) => content.adjustment?.reason === 'cancellation');
    if (!cancellation || cancellation.status === 'rejected') {
      const lines = await getCancellableLines(transaction, row);
      const input = { reason: 'cancellation', lines, rejectedRow: cancellation } as const;
      await startAdjustment(shopTransaction, row, input, clock.now());
    }
    return getInvoice(transaction, shopId, id);
  });
}
