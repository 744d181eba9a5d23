import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import { createNotifyExpression } from '../push/shopChangeChannel';
import type { Collection } from './schemas';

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

// Every shop write runs the next two statements. They are plain SQL, which costs less CPU than the query builder.

/** Returns the shop's last change-feed cursor. */
async function lockShop(transaction: Transaction, shopId: string): Promise<number> {
  const { rows } = await transaction.execute<{ change_cursor: string }>(
    sql`select change_cursor from shops where id = ${shopId} for no key update`,
  );
  return Number(getOnlyRow(rows).change_cursor);
}

/** Assigns the records' cursors, advances the shop's cursor and notifies its devices, in one round trip. */
async function writeChanges(
  transaction: Transaction,
  shopId: string,
  lastCursor: number,
  records: ChangedRecord[],
): Promise<void> {
  const rows = records.map(({ collection, recordId }, index) => ({
    collection,
    recordId,
    cursor: lastCursor + index + 1,
  }));
  const collections = [...new Set(records.map(record => record.collection))];
  await transaction.execute(sql`
    with written_changes as (
      insert into changes (shop_id, collection, record_id, is_sale, cursor)
      select ${shopId}, collection, "recordId", collection = 'sales', cursor
      from json_to_recordset(${JSON.stringify(rows)}) as input(collection text, "recordId" text, cursor bigint)
      on conflict (shop_id, collection, record_id) do update set cursor = excluded.cursor
    )
    update shops set change_cursor = ${lastCursor + rows.length} where id = ${shopId}
    returning ${createNotifyExpression({ shopId, collections })}`);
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
    const lastCursor = await lockShop(transaction, shopId);
    const changedRecords = new Map<string, ChangedRecord>();
    const markChanged: ShopTransaction['markChanged'] = (collection, recordIds) => {
      for (const recordId of recordIds) {
        changedRecords.set(`${collection}/${recordId}`, { collection, recordId });
      }
    };
    const result = await write({ transaction, shopId, markChanged });
    if (changedRecords.size > 0) {
      await writeChanges(transaction, shopId, lastCursor, [...changedRecords.values()]);
    }
    return result;
  });
}
