import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, getDatabaseName } from '../../dev/databaseAdmin';
import { connectDatabase } from '../../src/database/database';
import { getOnlyRow } from '../../src/database/getOnlyRow';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { runWithShopLock } from '../../src/features/changes/runWithShopLock';
import { countBlockedQueries } from '../countBlockedQueries';
import { applyFirstMigrations, loadDatabase } from './databaseFixture';
import fixture from './fixtures/database.json' with { type: 'json' };

const BLOCKING_TIMEOUT_MS = 20_000;

const { id: itemId, shop_id: shopId } = getOnlyRow(
  fixture.rowsByTable.items.filter(item => item.name === 'Coca-Cola lon'),
);

test("migration 0004 and its successors wait for a shop's running write instead of deadlocking with it", async () => {
  const databaseUrl = await createTemporaryDatabase(getDatabaseName(inject('templateDatabaseUrl')));
  const database = connectDatabase(databaseUrl, pino());
  onTestFinished(() => database.$client.end());
  await applyFirstMigrations(database, 4);
  await loadDatabase(database, fixture);
  let migration: Promise<void> | undefined;

  // A stock count writes a movement and then reads its item. The migration locks these tables in the opposite order.
  const write = runWithShopLock(database, shopId, async transaction => {
    await transaction.execute(sql`
      insert into stock_movements (shop_id, item_id, source_id, kind, stock_thousandths, created_at)
      values (${shopId}, ${itemId}, gen_random_uuid(), 'count', 0, now())`);
    migration = migrateDatabase(database);
    await expect.poll(() => countBlockedQueries(database), { timeout: BLOCKING_TIMEOUT_MS }).toBe(1);
    return (await transaction.execute(sql`select name from items where id = ${itemId}`)).rows;
  });

  await expect(write).resolves.toEqual([{ name: 'Coca-Cola lon' }]);
  await expect(migration).resolves.toBeUndefined();
});
