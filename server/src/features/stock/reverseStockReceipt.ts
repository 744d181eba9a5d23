import { calculateCostAfterReversal, type CostChange, type ReceivedGoods } from '@tiemloc/domain';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { applyStockMovements } from './applyStockMovements';
import { findStockLevels } from './findStockLevels';
import { setItemCosts } from './setItemCosts';

interface ReceiptReversal extends CostChange, ReceivedGoods {
  kind: 'relink' | 'void';
  sourceId: string;
  reversedAt: Date;
  itemId: string;
}

/** Takes one received line back out of stock and out of the item's cost. */
export async function reverseStockReceipt(
  shopTransaction: ShopTransaction,
  { kind, sourceId, reversedAt, itemId, ...receipt }: ReceiptReversal,
): Promise<void> {
  const [level] = await findStockLevels(shopTransaction.transaction, shopTransaction.shopId, [itemId]);
  await applyStockMovements(shopTransaction, [
    { itemId, sourceId, kind, stockThousandths: -receipt.stockThousandths, createdAt: reversedAt },
  ]);
  await setItemCosts(shopTransaction, [{ itemId, costVnd: level ? calculateCostAfterReversal(level, receipt) : null }]);
}
