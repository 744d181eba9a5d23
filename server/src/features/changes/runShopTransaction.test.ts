import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createTestShop } from '../../../test/owners';
import { shops } from '../shops/tables';
import { runShopTransaction, type ShopTransaction } from './runShopTransaction';

const server = await createTestServer();
const { database } = server;

async function renameShop({ transaction, shopId }: ShopTransaction): Promise<void> {
  await transaction.update(shops).set({ name: 'Tên mới' }).where(eq(shops.id, shopId));
}

test("the shop's row is locked when the write starts", async () => {
  const { shop } = await createTestShop(server);

  const unlockedRows = await runShopTransaction(database, shop.id, () =>
    database.select().from(shops).where(eq(shops.id, shop.id)).for('update', { skipLocked: true }),
  );

  expect(unlockedRows).toEqual([]);
});

test('a write that throws is rolled back', async () => {
  const { shop, client } = await createTestShop(server);

  const result = runShopTransaction(database, shop.id, async shopTransaction => {
    await renameShop(shopTransaction);
    throw new Error('Write failed');
  });

  await expect(result).rejects.toThrow('Write failed');
  expect((await client.get('/shop')).body).toMatchObject({ name: shop.name });
});

test('a write whose changes cannot be stored is rolled back', async () => {
  const { shop, client } = await createTestShop(server);
  const unstorableId = '\0';

  const result = runShopTransaction(database, shop.id, async shopTransaction => {
    await renameShop(shopTransaction);
    shopTransaction.markChanged('shops', [unstorableId]);
  });

  await expect(result).rejects.toThrow('written_changes');
  expect((await client.get('/shop')).body).toMatchObject({ name: shop.name });
});
