import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import { selectRows } from '../../database/selectRows';
import { getExcluded } from '../../database/sqlFragments';
import { createNotifyExpression } from '../push/shopChangeChannel';
import { shops } from '../shops/tables';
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
  await transaction
    .insert(changes)
    .select(selectRows(changes, rows))
    .onConflictDoUpdate({
      target: [changes.shopId, changes.collection, changes.recordId],
      set: { cursor: getExcluded(changes.cursor) },
    });
  const collections = [...new Set(records.map(record => record.collection))];
  await transaction
    .update(shops)
    .set({ changeCursor: lastCursor + rows.length })
    .where(eq(shops.id, shopId))
    // Notifying in this statement saves a round trip under the shop's lock.
    .returning({ notification: createNotifyExpression({ shopId, collections }) });
}

/**
 * Runs `write` under the shop's row lock. The lock serializes all writes of one shop, so a check that
 * `write` makes stays true until it commits, and change-feed cursors are in commit order.
 */
export function runShopTransaction<Result>(
  database: Database,
  shopId: string,
  write: (shopTransaction: ShopTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    const { changeCursor } = getOnlyRow(
      await transaction
        .select({ changeCursor: shops.changeCursor })
        .from(shops)
        .where(eq(shops.id, shopId))
        .for('no key update'),
    );
    const changedRecords = new Map<string, ChangedRecord>();
    const markChanged: ShopTransaction['markChanged'] = (collection, recordIds) => {
      for (const recordId of recordIds) {
        changedRecords.set(`${collection}/${recordId}`, { collection, recordId });
      }
    };
    const result = await write({ transaction, shopId, markChanged });
    if (changedRecords.size > 0) {
      await writeChanges(transaction, shopId, changeCursor, [...changedRecords.values()]);
    }
    return result;
  });
}
