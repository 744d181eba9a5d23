import { selectRows, type JsonRow } from '../../database/selectRows';
import { addExcluded } from '../../database/sqlFragments';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { stockLevels, stockMovements } from './tables';

export type StockMovement = Omit<JsonRow<typeof stockMovements>, 'shopId'> & { saleCount?: number };

/** Appends the movements and adds them to the stock levels, in two statements for any number of movements. */
export async function applyStockMovements(
  { transaction, shopId, markChanged }: ShopTransaction,
  movements: StockMovement[],
): Promise<void> {
  if (movements.length === 0) {
    return;
  }
  const deltasByItem = new Map<string, typeof stockLevels.$inferSelect>();
  for (const { itemId, stockThousandths, saleCount = 0 } of movements) {
    const delta = deltasByItem.get(itemId) ?? { shopId, itemId, stockThousandths: 0, saleCount: 0, costVnd: null };
    delta.stockThousandths += stockThousandths;
    delta.saleCount += saleCount;
    deltasByItem.set(itemId, delta);
  }
  await transaction.insert(stockMovements).select(
    selectRows(
      stockMovements,
      movements.map(movement => ({ shopId, ...movement })),
    ),
  );
  await transaction
    .insert(stockLevels)
    .select(selectRows(stockLevels, [...deltasByItem.values()]))
    .onConflictDoUpdate({
      target: [stockLevels.shopId, stockLevels.itemId],
      set: {
        stockThousandths: addExcluded(stockLevels.stockThousandths),
        saleCount: addExcluded(stockLevels.saleCount),
      },
    });
  markChanged('stockLevels', [...deltasByItem.keys()]);
}
