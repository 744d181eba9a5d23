import { and, eq, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import { updateReturnAdjustments } from '../returns/returnAdjustments';
import { setSaleInvoice } from '../sales/setSaleInvoice';
import { matchInvoice } from './findInvoices';
import type { IssuerAnswer } from './InvoiceIssuer';
import { invoiceArchive, invoices, type InvoiceRow } from './tables';

export function matchPendingAttempt(attempt: Pick<InvoiceRow, 'shopId' | 'id' | 'attemptId'>): SQL | undefined {
  return and(matchInvoice(attempt), eq(invoices.attemptId, attempt.attemptId), eq(invoices.status, 'pending'));
}

/** Does nothing when the attempt has already been answered. */
export function recordAnswer(
  { database, clock }: Dependencies,
  row: InvoiceRow,
  answer: Exclude<IssuerAnswer, { status: 'pending' }>,
): Promise<void> {
  return runShopTransaction(database, row.shopId, async shopTransaction => {
    const { transaction, shopId } = shopTransaction;
    const issuedAt = clock.now();
    const outcome =
      answer.status === 'issued' ? { status: answer.status, authorityCode: answer.authorityCode, issuedAt } : answer;
    const { rowCount } = await transaction
      .update(invoices)
      .set({ ...outcome, message: null })
      .where(matchPendingAttempt(row));
    if (rowCount === 0) {
      return;
    }
    if (answer.status === 'issued') {
      const { sellerTaxCode, form, series, number } = row;
      const { authorityCode, xml } = answer;
      await transaction
        .insert(invoiceArchive)
        .values({ sellerTaxCode, form, series, number, authorityCode, xml, issuedAt });
    }
    if (row.originalId === null) {
      await setSaleInvoice(shopTransaction, row.saleId, { invoiceId: row.id, invoiceStatus: answer.status });
    } else if (answer.status === 'issued' && row.content.adjustment?.reason === 'cancellation') {
      await transaction
        .update(invoices)
        .set({ status: 'cancelled' })
        .where(matchInvoice({ shopId, id: row.originalId }));
      await setSaleInvoice(shopTransaction, row.saleId, { invoiceId: row.originalId, invoiceStatus: 'cancelled' });
    }
    await updateReturnAdjustments(shopTransaction, row.saleId, issuedAt);
  });
}
