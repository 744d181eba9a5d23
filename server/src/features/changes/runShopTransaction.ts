import { eq, sql } from 'drizzle-orm';
import { createMemoizedFunction } from '../../createMemoizedFunction';
import type { Database, Transaction } from '../../database/database';
import { defineQuery } from '../../database/defineQuery';
import { bindRows, selectBoundRows } from '../../database/selectRows';
import { getExcluded } from '../../database/sqlFragments';
import { ShopChangePublisher } from '../push/ShopChangePublisher';
import { shops } from '../shops/tables';
import { runWithShopLock } from './runWithShopLock';
import type { Collection } from './schemas';
import { changes } from './tables';

export interface ShopTransaction {
  transaction: Transaction;
  shopId: string;
  /** Publishes the records in the change feed, and notifies the shop's devices, when the transaction commits. */
  markChanged: (collection: Collection, recordIds: readonly string[]) => void;
}

interface ChangedRecord {
  collection: Collection;
  recordId: string;
}

const getPublisher = createMemoizedFunction((database: Database) => new ShopChangePublisher(database.$client));

const getWriteChangesQuery = defineQuery('write_changes', database => {
  const upsertChanges = database
    .insert(changes)
    .select(selectBoundRows(changes))
    .onConflictDoUpdate({
      target: [changes.shopId, changes.collection, changes.recordId],
      set: { cursor: getExcluded(changes.cursor) },
    });
  return database
    .with(database.$with('written_changes').as(upsertChanges))
    .update(shops)
    .set({ changeCursor: sql`${sql.placeholder('changeCursor')}` })
    .where(eq(shops.id, sql.placeholder('shopId')));
});

/** Assigns the records' cursors and advances the shop's cursor, in one round trip. */
async function writeChanges(
  transaction: Transaction,
  shopId: string,
  lastCursor: number,
  records: ChangedRecord[],
): Promise<void> {
  const rows = records.map(({ collection, recordId }, index) => ({
    shopId,
    collection,
    recordId,
    isSale: collection === 'sales',
    cursor: lastCursor + index + 1,
  }));
  await getWriteChangesQuery(transaction).execute({
    shopId,
    changeCursor: lastCursor + rows.length,
    ...bindRows<typeof changes>(rows),
  });
}

/**
 * Runs `write` under the shop's row lock. The lock serializes all writes of one shop, so a check that
 * `write` makes stays true until it commits, and change-feed cursors are in commit order.
 */
export async function runShopTransaction<Result>(
  database: Database,
  shopId: string,
  write: (shopTransaction: ShopTransaction) => Promise<Result>,
): Promise<Result> {
  const changedRecords = new Map<string, ChangedRecord>();
  const markChanged: ShopTransaction['markChanged'] = (collection, recordIds) => {
    for (const recordId of recordIds) {
      changedRecords.set(`${collection}/${recordId}`, { collection, recordId });
    }
  };
  const result = await runWithShopLock(database, shopId, async (transaction, lastCursor) => {
    const writeResult = await write({ transaction, shopId, markChanged });
    if (changedRecords.size > 0) {
      await writeChanges(transaction, shopId, lastCursor, [...changedRecords.values()]);
    }
    return writeResult;
  });
  const collections = new Set([...changedRecords.values()].map(record => record.collection));
  if (collections.size > 0) {
    getPublisher(database).publishChange({ shopId, collections: [...collections] });
  }
  return result;
}
