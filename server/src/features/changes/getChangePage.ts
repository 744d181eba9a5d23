import { getBusinessDate, getOldestDeviceSaleDate } from '@tiemloc/domain';
import { and, asc, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { recordLoaders } from './recordLoaders';
import type { ChangedRecords, ChangePage, ChangesQuery, Collection } from './schemas';
import { changes } from './tables';

export const CHANGE_PAGE_SIZE = 500;

type ChangeRow = typeof changes.$inferSelect;

function listChanges(
  database: Queryable,
  shopId: string,
  range: { isSale: boolean; cursor: number; limit: number },
): Promise<ChangeRow[]> {
  return database
    .select()
    .from(changes)
    .where(and(eq(changes.shopId, shopId), eq(changes.isSale, range.isSale), gt(changes.cursor, range.cursor)))
    .orderBy(asc(changes.cursor))
    .limit(range.limit);
}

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
  const recordRows = await listChanges(database, shopId, {
    isSale: false,
    cursor: query.cursor,
    limit: CHANGE_PAGE_SIZE,
  });
  const saleRows = await listChanges(database, shopId, {
    isSale: true,
    cursor: query.saleCursor,
    limit: CHANGE_PAGE_SIZE - recordRows.length,
  });
  const records = await loadRecords(database, shopId, [...recordRows, ...saleRows]);
  const oldestSaleDate = getOldestDeviceSaleDate(getBusinessDate(now));
  // An old sale that was voided, or whose invoice was cancelled, is still returned, because a device may be showing it.
  const sales = records.sales?.filter(
    sale =>
      sale.status === 'voided' ||
      sale.invoiceStatus === 'cancelled' ||
      getBusinessDate(sale.createdAt) >= oldestSaleDate,
  );
  return {
    records: { ...records, sales },
    cursor: recordRows.at(-1)?.cursor ?? query.cursor,
    saleCursor: saleRows.at(-1)?.cursor ?? query.saleCursor,
    hasMore: recordRows.length + saleRows.length === CHANGE_PAGE_SIZE,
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
