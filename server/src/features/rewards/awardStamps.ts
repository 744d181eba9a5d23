import { calculateStamps } from '@tiemloc/domain';
import { eq, sql } from 'drizzle-orm';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { shops } from '../shops/tables';
import { stampEvents } from './tables';

/** An order that earns no stamp leaves no event. */
export async function awardStamps(
  { transaction, shopId, markChanged }: ShopTransaction,
  order: { id: string; totalVnd: number },
  at: Date,
): Promise<void> {
  const stamps = calculateStamps(order.totalVnd);
  if (stamps === 0) {
    return;
  }
  await transaction.insert(stampEvents).values({ shopId, orderId: order.id, stamps, at });
  await transaction
    .update(shops)
    .set({ lifetimeStamps: sql`${shops.lifetimeStamps} + ${stamps}` })
    .where(eq(shops.id, shopId));
  markChanged('stampEvents', [order.id]);
  markChanged('shops', [shopId]);
}
