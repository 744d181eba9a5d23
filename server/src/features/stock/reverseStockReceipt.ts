import type { ShopTransaction } from '../changes/runShopTransaction';
import { applyStockMovements } from './applyStockMovements';
import { findStockLevels } from './findStockLevels';
import type { CostChange } from './receiveStock';
import { setItemCosts } from './setItemCosts';

interface ReceiptReversal extends CostChange {
  sourceId: string;
  reversedAt: Date;
  itemId: string;
  stockThousandths: number;
}

/** Takes one received line back out of stock. The previous cost returns unless a later receipt has changed the cost. */
export async function reverseStockReceipt(
  shopTransaction: ShopTransaction,
  { sourceId, reversedAt, itemId, stockThousandths, previousCostVnd, costVnd }: ReceiptReversal,
): Promise<void> {
  await applyStockMovements(shopTransaction, [
    { itemId, sourceId, kind: 'relink', stockThousandths: -stockThousandths, createdAt: reversedAt },
  ]);
  const [level] = await findStockLevels(shopTransaction.transaction, shopTransaction.shopId, [itemId]);
  if (level?.costVnd === costVnd) {
    await setItemCosts(shopTransaction, [{ itemId, costVnd: previousCostVnd }]);
  }
}
