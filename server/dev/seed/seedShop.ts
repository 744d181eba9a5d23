import { normalizePhone } from '@tiemloc/domain';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/database/getOnlyRow';
import type { Dependencies } from '../../src/dependencies';
import { users } from '../../src/features/auth/tables';
import { runShopTransaction } from '../../src/features/changes/runShopTransaction';
import { createShop } from '../../src/features/shops/createShop';
import { findShopByOwner } from '../../src/features/shops/findShop';
import { shops } from '../../src/features/shops/tables';

export const DEMO_PHONE = '0900000001';
const LIFETIME_STAMPS = 166;

/** Returns the id of the demo shop. */
export async function seedShop(dependencies: Dependencies): Promise<string> {
  const { database, clock } = dependencies;
  const phone = normalizePhone(DEMO_PHONE) ?? DEMO_PHONE;
  await database.insert(users).values({ phone, signInCount: 0, createdAt: clock.now() }).onConflictDoNothing();
  const owner = getOnlyRow(await database.select().from(users).where(eq(users.phone, phone)));
  const existingShop = await findShopByOwner(database, owner.id);
  if (existingShop) {
    return existingShop.id;
  }
  const shop = await createShop(dependencies, owner.id, {
    name: 'Tạp hóa Hạnh Phát',
    ownerName: 'cô Hạnh',
    province: '79',
    address: '128 Nguyễn Văn Đậu, phường Bình Lợi Trung',
    taxCode: '079175001234',
  });
  await runShopTransaction(database, shop.id, async ({ transaction, markChanged }) => {
    await transaction.update(shops).set({ lifetimeStamps: LIFETIME_STAMPS }).where(eq(shops.id, shop.id));
    markChanged('shops', [shop.id]);
  });
  return shop.id;
}
