import { defineQuery } from '../../database/defineQuery';
import { bindRows, selectBoundRows, type JsonRow } from '../../database/selectRows';
import { addExcluded } from '../../database/sqlFragments';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { createEmptyLevel } from './createEmptyLevel';
import { stockLevels, stockMovements } from './tables';

export type StockMovement = Omit<JsonRow<typeof stockMovements>, 'shopId'> & { saleCount?: number };

const getInsertMovementsQuery = defineQuery('insert_stock_movements', database =>
  database.insert(stockMovements).select(selectBoundRows(stockMovements)),
);

const getAddLevelsQuery = defineQuery('add_stock_levels', database =>
  database
    .insert(stockLevels)
    .select(selectBoundRows(stockLevels))
    .onConflictDoUpdate({
      target: [stockLevels.shopId, stockLevels.itemId],
      set: {
        stockThousandths: addExcluded(stockLevels.stockThousandths),
        saleCount: addExcluded(stockLevels.saleCount),
        movementCount: addExcluded(stockLevels.movementCount),
      },
    }),
);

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
    const delta = deltasByItem.get(itemId) ?? createEmptyLevel(shopId, itemId);
    delta.stockThousandths += stockThousandths;
    delta.saleCount += saleCount;
    delta.movementCount++;
    deltasByItem.set(itemId, delta);
  }
  await getInsertMovementsQuery(transaction).execute(
    bindRows<typeof stockMovements>(movements.map(movement => ({ shopId, ...movement }))),
  );
  await getAddLevelsQuery(transaction).execute(bindRows<typeof stockLevels>([...deltasByItem.values()]));
  markChanged('stockLevels', [...deltasByItem.keys()]);
}
