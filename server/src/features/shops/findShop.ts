import { getTier } from '@tiemloc/domain';
import { eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import { users } from '../auth/tables';
import type { Shop } from './schemas';
import { shops } from './tables';

export async function selectShops(database: Queryable, condition: SQL): Promise<Shop[]> {
  const rows = await database
    .select({ shop: shops, ownerName: users.displayName })
    .from(shops)
    .innerJoin(users, eq(users.id, shops.ownerId))
    .where(condition);
  return rows.map(({ shop: { changeCursor, createdAt, ...shop }, ownerName }) => ({
    ...shop,
    ownerName,
    tier: getTier(shop.lifetimeStamps),
    // Nothing spends stamps, so the two counts are equal.
    stampCount: shop.lifetimeStamps,
  }));
}

export async function findShopByOwner(database: Queryable, ownerId: string): Promise<Shop | undefined> {
  const [shop] = await selectShops(database, eq(shops.ownerId, ownerId));
  return shop;
}

export async function getShop(database: Queryable, shopId: string): Promise<Shop> {
  return getOnlyRow(await selectShops(database, eq(shops.id, shopId)));
}
