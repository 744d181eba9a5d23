import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import { getShopItem } from './findItems';
import type { ShopItem } from './schemas';
import { items } from './tables';

/** The row stays, so that the change feed can tell the shop's other devices. */
export function deleteItem({ database }: Dependencies, shopId: string, id: string): Promise<ShopItem> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    await transaction
      .update(items)
      .set({ deleted: true })
      .where(and(eq(items.shopId, shopId), eq(items.id, id)));
    markChanged('items', [id]);
    return getShopItem(transaction, shopId, id);
  });
}
