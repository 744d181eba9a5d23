import { calculateCostAfterReversal, type CostChange, type ReceivedGoods } from '@tiemloc/domain';
import { and, eq, inArray, lt, or, sum } from 'drizzle-orm';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { applyStockMovements } from './applyStockMovements';
import { findStockLevels } from './findStockLevels';
import { setItemCosts } from './setItemCosts';
import { stockMovements } from './tables';

interface ReceiptReversal extends CostChange, ReceivedGoods {
  kind: 'relink' | 'void';
  sourceId: string;
  reversedAt: Date;
  itemId: string;
}

/** Sums the item's receipts less their reversals. A purchase's void is negative, and a sale's is positive. */
async function sumReceivedThousandths({ transaction, shopId }: ShopTransaction, itemId: string): Promise<number> {
  const { kind, stockThousandths } = stockMovements;
  const rows = await transaction
    .select({ total: sum(stockThousandths).mapWith(Number) })
    .from(stockMovements)
    .where(
      and(
        eq(stockMovements.shopId, shopId),
        eq(stockMovements.itemId, itemId),
        or(inArray(kind, ['receipt', 'relink']), and(eq(kind, 'void'), lt(stockThousandths, 0))),
      ),
    );
  return getOnlyRow(rows).total;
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
  const hasOtherReceipts =
    receipt.previousCostVnd === null && (await sumReceivedThousandths(shopTransaction, itemId)) > 0;
  const costVnd = level ? calculateCostAfterReversal(level, receipt, hasOtherReceipts) : null;
  await setItemCosts(shopTransaction, [{ itemId, costVnd }]);
}
