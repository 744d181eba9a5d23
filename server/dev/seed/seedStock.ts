import { addDays, addQuantities, getBusinessDate, getStartOfDay } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies';
import { runShopTransaction } from '../../src/features/changes/runShopTransaction';
import { getShopItem } from '../../src/features/items/findItems';
import { countStock } from '../../src/features/stock/countStock';
import { findStockLevels } from '../../src/features/stock/findStockLevels';
import { stockLevels } from '../../src/features/stock/tables';
import { demoItems } from './demoItems';
import { createSeededId } from './seededRandom';
import { SALES_HISTORY_DAYS } from './seedSales';

/** Gives each item its cost, and an opening count that leaves the intended stock after the seeded sales. */
export async function seedStock(dependencies: Dependencies, shopId: string): Promise<void> {
  const { database, clock } = dependencies;
  const createdAt = getStartOfDay(addDays(getBusinessDate(clock.now()), -SALES_HISTORY_DAYS)).toISOString();
  const itemIds = demoItems.map(item => item.id);
  const levels = await findStockLevels(database, shopId, itemIds);
  const seededIds = new Set(levels.filter(level => level.costVnd !== null).map(level => level.id));

  for (const { id, stock, costVnd } of demoItems.filter(item => !seededIds.has(item.id))) {
    const differenceQty = addQuantities(stock, -(await getShopItem(database, shopId, id)).stock);
    await countStock(dependencies, shopId, id, { id: createSeededId(`opening-count/${id}`), differenceQty, createdAt });
    await runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
      await transaction
        .update(stockLevels)
        .set({ costVnd })
        .where(and(eq(stockLevels.shopId, shopId), eq(stockLevels.itemId, id)));
      markChanged('stockLevels', [id]);
    });
  }
}
