import { chooseSignature, getBusinessDate } from '@tiemloc/domain';
import { eq, sql } from 'drizzle-orm';
import { defineQuery } from '../../database/defineQuery';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/enqueueJob';
import { runShopTransaction, type ShopTransaction } from '../changes/runShopTransaction';
import { getSale } from '../sales/findSales';
import { selectShops } from '../shops/findShop';
import { shops } from '../shops/tables';
import { listShopRequestRows } from '../signatures/findSignatureRequests';
import { startSaleInvoice } from './issueInvoice';

export interface AutomaticInvoicesPayload {
  shopId: string;
  saleIds: string[];
}

const getSettingQuery = defineQuery('find_automatic_invoice_setting', database =>
  database
    .select({ isEnabled: shops.autoIssuesInvoices })
    .from(shops)
    .where(eq(shops.id, sql.placeholder('shopId'))),
);

/** One job for the whole batch keeps the upload of sales fast. */
export async function enqueueAutomaticInvoices(
  { transaction, shopId }: ShopTransaction,
  saleIds: string[],
): Promise<void> {
  const [shop] = await getSettingQuery(transaction).execute({ shopId });
  if (shop?.isEnabled && saleIds.length > 0) {
    await enqueueJob(transaction, 'startAutomaticInvoices', { shopId, saleIds });
  }
}

/** A shop that cannot sign gets no invoices. The app then counts the sales that have none. */
export async function startAutomaticInvoices(
  { database, clock }: Dependencies,
  { shopId, saleIds }: AutomaticInvoicesPayload,
): Promise<void> {
  const [shop] = await selectShops(database, eq(shops.id, shopId));
  const requests = await listShopRequestRows(database, shopId);
  if (!shop || chooseSignature(requests, shop.taxCode, getBusinessDate(clock.now())).violation) {
    return;
  }
  for (const saleId of saleIds) {
    await runShopTransaction(database, shopId, async shopTransaction => {
      const sale = await getSale(shopTransaction.transaction, shopId, saleId);
      if (sale.status === 'completed' && !sale.invoiceId) {
        await startSaleInvoice(shopTransaction, sale, null, clock.now());
      }
    });
  }
}
