import { calculateAverageCost, type CostChange, type CostedStock, type ReceivedGoods } from '@tiemloc/domain';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { applyStockMovements } from './applyStockMovements';
import { findStockLevels } from './findStockLevels';
import { setItemCosts } from './setItemCosts';

export interface StockReceiptLine extends ReceivedGoods {
  itemId: string;
}

export interface StockReceipt<Line> {
  /** The id of the purchase. The caller ensures that each purchase is received once. */
  sourceId: string;
  receivedAt: Date;
  /** Several lines may name the same item. */
  lines: readonly Line[];
}

/** Adds purchased goods to stock and updates each item's moving average cost. Returns each line with its cost change. */
export async function receiveStock<Line extends StockReceiptLine>(
  shopTransaction: ShopTransaction,
  { sourceId, receivedAt, lines }: StockReceipt<Line>,
): Promise<(Line & CostChange)[]> {
  const itemIds = lines.map(line => line.itemId);
  const storedLevels = await findStockLevels(shopTransaction.transaction, shopTransaction.shopId, itemIds);
  const levels = new Map<string, CostedStock>(storedLevels.map(level => [level.id, level]));
  const receivedThousandths = new Map<string, number>();
  const receivedLines: (Line & CostChange)[] = [];

  for (const line of lines) {
    const level = levels.get(line.itemId) ?? { stockThousandths: 0, costVnd: null };
    const costVnd = calculateAverageCost(level, line);
    levels.set(line.itemId, { stockThousandths: level.stockThousandths + line.stockThousandths, costVnd });
    receivedThousandths.set(line.itemId, (receivedThousandths.get(line.itemId) ?? 0) + line.stockThousandths);
    receivedLines.push({ ...line, previousCostVnd: level.costVnd, costVnd });
  }

  await applyStockMovements(
    shopTransaction,
    [...receivedThousandths].map(([itemId, stockThousandths]) => ({
      itemId,
      sourceId,
      kind: 'receipt',
      stockThousandths,
      createdAt: receivedAt,
    })),
  );
  await setItemCosts(
    shopTransaction,
    [...levels].map(([itemId, { costVnd }]) => ({ itemId, costVnd })),
  );
  return receivedLines;
}
