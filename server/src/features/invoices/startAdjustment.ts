import { getBusinessDate, negateInvoiceLine, type InvoiceLine } from '@tiemloc/domain';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { getActiveSignature } from '../signatures/findSignatureRequests';
import type { AdjustmentReason } from './InvoiceDocument';
import { startAttempt } from './startAttempt';
import type { InvoiceRow } from './tables';

interface AdjustmentInput {
  reason: AdjustmentReason;
  /** What the adjustment takes back, with positive quantities and amounts. */
  lines: InvoiceLine[];
  /** The earlier attempt at this adjustment, when it is a retry. */
  rejectedRow?: InvoiceRow;
}

/** Starts a negative adjustment of an issued invoice, with the original's seller, buyer and form. Returns its id. */
export async function startAdjustment(
  shopTransaction: ShopTransaction,
  original: InvoiceRow,
  { reason, lines, rejectedRow }: AdjustmentInput,
  now: Date,
): Promise<string> {
  const { transaction, shopId } = shopTransaction;
  const { saleId, sellerTaxCode, form, series, number, date } = original;
  const signature = await getActiveSignature(transaction, { id: shopId, taxCode: sellerTaxCode }, getBusinessDate(now));
  const content = {
    ...original.content,
    lines: lines.map(negateInvoiceLine),
    adjustment: { reason, original: { sellerTaxCode, form, series, number, date } },
  };
  return startAttempt(
    shopTransaction,
    { saleId, originalId: original.id, sellerTaxCode, form, content, signatureRequestId: signature.id },
    rejectedRow,
    now,
  );
}
