import { calculatePurchaseTotals, convertPurchaseToGoods, findPurchaseError, limits } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { getShopItem } from '../items/findItems';
import { addDailyTotals } from '../revenue/addDailyTotals';
import { receiveStock } from '../stock/receiveStock';
import { stockMovements } from '../stock/tables';
import { findPurchases } from './findPurchases';
import type { Purchase, PurchaseInput } from './schemas';
import { purchases } from './tables';

const comparedFields = ['itemId', 'factor', 'qty', 'amountVnd'] as const;

const errorMessages = {
  purchase_quantity_out_of_range: `qty × factor must be from 0.001 through ${limits.baseQty}`,
  purchase_cost_too_high: `amountVnd ÷ (qty × factor) must be at most ${limits.priceVnd}`,
};

/** Adds the goods to stock and to the moving average cost, and counts the amount on the purchase's date. */
export async function recordPurchase(
  { database }: Dependencies,
  shopId: string,
  input: PurchaseInput,
): Promise<Purchase> {
  const errorCode = findPurchaseError(input);
  if (errorCode) {
    throw new ApiError(400, errorCode, errorMessages[errorCode]);
  }
  return runShopTransaction(database, shopId, async shopTransaction => {
    const { transaction } = shopTransaction;
    const { id, itemId } = input;
    const [storedPurchase] = await findPurchases(transaction, shopId, [id]);
    if (storedPurchase && comparedFields.every(field => storedPurchase[field] === input[field])) {
      return storedPurchase;
    }
    const movementCount = await transaction.$count(
      stockMovements,
      and(eq(stockMovements.shopId, shopId), eq(stockMovements.itemId, itemId), eq(stockMovements.sourceId, id)),
    );
    if (storedPurchase || movementCount > 0) {
      throw new ApiError(409, 'purchase_conflict', `id ${id} already identifies a different record`);
    }
    await getShopItem(transaction, shopId, itemId);

    const createdAt = new Date(input.createdAt);
    const lines = [{ itemId, ...convertPurchaseToGoods(input) }];
    const { previousCostVnd, costVnd } = getOnlyRow(
      await receiveStock(shopTransaction, { sourceId: id, receivedAt: createdAt, lines }),
    );
    const purchase = { ...input, previousCostVnd, costVnd, voided: false };
    await transaction.insert(purchases).values({ ...purchase, shopId, createdAt });
    await addDailyTotals(shopTransaction, [calculatePurchaseTotals(purchase, 'purchase')]);
    return purchase;
  });
}
