import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { users } from '../auth/tables';
import { runShopTransaction } from '../changes/runShopTransaction';
import { getShop } from './findShop';
import type { Shop, ShopUpdate } from './schemas';
import { shops } from './tables';

export function updateShop(
  { database }: Dependencies,
  { shopId, userId }: { shopId: string; userId: string },
  { ownerName, ...details }: ShopUpdate,
): Promise<Shop> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    if (Object.keys(details).length > 0) {
      await transaction.update(shops).set(details).where(eq(shops.id, shopId));
    }
    if (ownerName !== undefined) {
      await transaction.update(users).set({ displayName: ownerName }).where(eq(users.id, userId));
    }
    markChanged('shops', [shopId]);
    return getShop(transaction, shopId);
  });
}
