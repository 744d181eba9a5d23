import { convertToThousandths } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import { getShopItem } from '../items/findItems';
import type { ShopItem } from '../items/schemas';
import { applyStockMovements } from './applyStockMovements';
import type { StockCount } from './schemas';
import { stockMovements } from './tables';

/** Records the difference instead of the counted quantity, so that sales from other devices still apply. */
export function countStock(
  { database }: Dependencies,
  shopId: string,
  itemId: string,
  count: StockCount,
): Promise<ShopItem> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const { transaction } = shopTransaction;
    const storedMovementCount = await transaction.$count(
      stockMovements,
      and(
        eq(stockMovements.shopId, shopId),
        eq(stockMovements.itemId, itemId),
        eq(stockMovements.sourceId, count.id),
        eq(stockMovements.kind, 'count'),
      ),
    );
    if (storedMovementCount === 0) {
      await applyStockMovements(shopTransaction, [
        {
          itemId,
          sourceId: count.id,
          kind: 'count',
          stockThousandths: convertToThousandths(count.differenceQty),
          createdAt: count.createdAt,
        },
      ]);
    }
    return getShopItem(transaction, shopId, itemId);
  });
}
