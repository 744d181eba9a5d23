import { calculatePurchaseTotals, convertPurchaseToGoods } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { addDailyTotals } from '../revenue/addDailyTotals';
import { reverseStockReceipt } from '../stock/reverseStockReceipt';
import { findPurchases } from './findPurchases';
import type { Purchase, PurchaseVoid } from './schemas';
import { purchases } from './tables';

/** Reverses the purchase's stock, cost and spending, once. */
export function voidPurchase(
  { database }: Dependencies,
  shopId: string,
  id: string,
  { voidedAt }: PurchaseVoid,
): Promise<Purchase> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const { transaction } = shopTransaction;
    const [purchase] = await findPurchases(transaction, shopId, [id]);
    if (!purchase) {
      throw createNotFoundError('Purchase', id);
    }
    if (purchase.voided) {
      return purchase;
    }
    await transaction
      .update(purchases)
      .set({ voided: true })
      .where(and(eq(purchases.shopId, shopId), eq(purchases.id, id)));
    await reverseStockReceipt(shopTransaction, {
      ...purchase,
      ...convertPurchaseToGoods(purchase),
      kind: 'void',
      sourceId: id,
      reversedAt: new Date(voidedAt),
    });
    await addDailyTotals(shopTransaction, [calculatePurchaseTotals(purchase, 'void')]);
    return { ...purchase, voided: true };
  });
}
