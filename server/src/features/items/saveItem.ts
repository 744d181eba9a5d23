import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import { getShopItem } from './findItems';
import type { ItemInput, ShopItem } from './schemas';
import { items } from './tables';

/** Omitted fields keep their stored value. Saving changes neither stock nor the deleted flag. */
export function saveItem({ database }: Dependencies, shopId: string, id: string, input: ItemInput): Promise<ShopItem> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    await transaction
      .insert(items)
      .values({ ...input, shopId, id })
      .onConflictDoUpdate({ target: [items.shopId, items.id], set: { ...input, needsPrice: false } });
    markChanged('items', [id]);
    return getShopItem(transaction, shopId, id);
  });
}
