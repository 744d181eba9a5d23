import { calculateCostAfterReversal, type CostChange } from '@tiemloc/domain';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { applyStockMovements } from './applyStockMovements';
import { findStockLevels } from './findStockLevels';
import { setItemCosts } from './setItemCosts';

interface ReceiptReversal extends CostChange {
  kind: 'relink' | 'void';
  sourceId: string;
  reversedAt: Date;
  itemId: string;
  stockThousandths: number;
}

/** Takes one received line back out of stock and out of the item's cost. */
export async function reverseStockReceipt(
  shopTransaction: ShopTransaction,
  { kind, sourceId, reversedAt, itemId, stockThousandths, ...costChange }: ReceiptReversal,
): Promise<void> {
  await applyStockMovements(shopTransaction, [
    { itemId, sourceId, kind, stockThousandths: -stockThousandths, createdAt: reversedAt },
  ]);
  const [level] = await findStockLevels(shopTransaction.transaction, shopTransaction.shopId, [itemId]);
  const costVnd = calculateCostAfterReversal(level?.costVnd ?? null, costChange);
  await setItemCosts(shopTransaction, [{ itemId, costVnd }]);
}
