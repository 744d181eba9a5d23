import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { getOnlyRow } from '../../database/getOnlyRow';
import { users } from '../auth/tables';
import { selectShops } from './findShop';
import type { Shop, ShopInput } from './schemas';
import { shops } from './tables';

/** A user has one shop. A repeated request returns the existing shop unchanged. */
export function createShop(
  { database, clock }: Dependencies,
  ownerId: string,
  { ownerName, ...details }: ShopInput,
): Promise<Shop> {
  return database.transaction(async transaction => {
    const insertedRows = await transaction
      .insert(shops)
      .values({ ...details, ownerId, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: shops.id });
    if (insertedRows.length > 0) {
      await transaction.update(users).set({ displayName: ownerName }).where(eq(users.id, ownerId));
    }
    return getOnlyRow(await selectShops(transaction, eq(shops.ownerId, ownerId)));
  });
}
