import type { Queryable } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { findRestoreId } from '../restores/findRestoreId';
import { findLastSaleCursor, listRecordChanges, listSaleChanges, type ChangeRow } from './listChanges';
import { recordLoaders } from './recordLoaders';
import type { ChangedRecords, ChangePage, ChangesQuery, Collection } from './schemas';

const CHANGE_PAGE_SIZE = 500;

async function loadRecords(database: Queryable, shopId: string, rows: ChangeRow[]): Promise<ChangedRecords> {
  const records: ChangedRecords = {};
  const loadCollection = async <Name extends Collection>(collection: Name): Promise<void> => {
    const ids = rows.filter(row => row.collection === collection).map(row => row.recordId);
    records[collection] = await recordLoaders[collection](database, shopId, ids);
  };
  for (const collection of new Set(rows.map(row => row.collection))) {
    await loadCollection(collection);
  }
  return records;
}

async function readChangePage(
  database: Queryable,
  shopId: string,
  query: ChangesQuery,
  now: Date,
): Promise<ChangePage> {
  const recordRows = await listRecordChanges(database, shopId, { cursor: query.cursor, limit: CHANGE_PAGE_SIZE });
  const saleRange = { cursor: query.saleCursor, limit: CHANGE_PAGE_SIZE - recordRows.length };
  const saleRows = await listSaleChanges(database, shopId, saleRange, now);
  const hasMore = saleRows.length === saleRange.limit;
  // The last page moves the cursor past omitted sales too, so that later pulls do not scan them again.
  const saleCursor = hasMore ? saleRows.at(-1)?.cursor : await findLastSaleCursor(database, shopId);
  return {
    records: await loadRecords(database, shopId, [...recordRows, ...saleRows]),
    cursor: recordRows.at(-1)?.cursor ?? query.cursor,
    saleCursor: saleCursor ?? query.saleCursor,
    hasMore,
    restoreId: await findRestoreId(database),
  };
}

/**
 * A page is read from one snapshot. Otherwise a sale that commits between two queries could arrive without its
 * stock level and daily totals, or they without it, and the device's figures would be wrong until the next pull.
 */
export function getChangePage(
  { database, clock }: Dependencies,
  shopId: string,
  query: ChangesQuery,
): Promise<ChangePage> {
  return database.transaction(transaction => readChangePage(transaction, shopId, query, clock.now()), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
