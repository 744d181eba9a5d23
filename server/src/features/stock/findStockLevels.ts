import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { StockLevel } from './schemas';
import { stockLevels } from './tables';

export function findStockLevels(database: Queryable, shopId: string, itemIds: string[]): Promise<StockLevel[]> {
  return database
    .select({
      id: stockLevels.itemId,
      stockThousandths: stockLevels.stockThousandths,
      saleCount: stockLevels.saleCount,
      costVnd: stockLevels.costVnd,
    })
    .from(stockLevels)
    .where(and(eq(stockLevels.shopId, shopId), equalsAny(stockLevels.itemId, itemIds)));
}
