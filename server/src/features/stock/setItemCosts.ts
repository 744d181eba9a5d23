import { selectRows } from '../../database/selectRows';
import { getExcluded } from '../../database/sqlFragments';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { createEmptyLevel } from './createEmptyLevel';
import { stockLevels } from './tables';

export async function setItemCosts(
  { transaction, shopId, markChanged }: ShopTransaction,
  costs: { itemId: string; costVnd: number | null }[],
): Promise<void> {
  const rows = costs.map(({ itemId, costVnd }) => ({ ...createEmptyLevel(shopId, itemId), costVnd }));
  await transaction
    .insert(stockLevels)
    .select(selectRows(stockLevels, rows))
    .onConflictDoUpdate({
      target: [stockLevels.shopId, stockLevels.itemId],
      set: { costVnd: getExcluded(stockLevels.costVnd) },
    });
  markChanged(
    'stockLevels',
    costs.map(cost => cost.itemId),
  );
}
