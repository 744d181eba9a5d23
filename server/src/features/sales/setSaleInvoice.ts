import { and, eq } from 'drizzle-orm';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { sales, type SaleRow } from './tables';

/** Devices replicate sales but not invoices, so a sale carries the id and status of its latest invoice. */
export async function setSaleInvoice(
  { transaction, shopId, markChanged }: ShopTransaction,
  saleId: string,
  invoice: Pick<SaleRow, 'invoiceId' | 'invoiceStatus'>,
): Promise<void> {
  await transaction
    .update(sales)
    .set(invoice)
    .where(and(eq(sales.shopId, shopId), eq(sales.id, saleId)));
  markChanged('sales', [saleId]);
}
