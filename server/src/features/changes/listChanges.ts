import { getBusinessDate, getOldestDeviceSaleDate, getStartOfDay } from '@tiemloc/domain';
import { and, asc, eq, gt, gte, max, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import { sales } from '../sales/tables';
import { changes } from './tables';

export type ChangeRow = typeof changes.$inferSelect;

interface ChangeRange {
  cursor: number;
  limit: number;
}

function listChanges(database: Queryable, shopId: string, range: ChangeRange, filter?: SQL): Promise<ChangeRow[]> {
  return database
    .select()
    .from(changes)
    .where(and(eq(changes.shopId, shopId), gt(changes.cursor, range.cursor), filter))
    .orderBy(asc(changes.cursor))
    .limit(range.limit);
}

/** Lists the changes of every collection but sales. */
export function listRecordChanges(database: Queryable, shopId: string, range: ChangeRange): Promise<ChangeRow[]> {
  return listChanges(database, shopId, range, eq(changes.isSale, false));
}

/** Omits old sales, except those that were voided or whose invoice was cancelled: a device may be showing them. */
export function listSaleChanges(
  database: Queryable,
  shopId: string,
  range: ChangeRange,
  now: Date,
): Promise<ChangeRow[]> {
  const isReplicated = or(
    gte(sales.createdAt, getStartOfDay(getOldestDeviceSaleDate(getBusinessDate(now)))),
    eq(sales.status, 'voided'),
    eq(sales.invoiceStatus, 'cancelled'),
  );
  // A scalar subquery is one index lookup per change. A join may read all of the shop's sales for every page.
  const saleFilter = sql`(
    select ${isReplicated} from ${sales} where ${sales.shopId} = ${shopId} and ${sales.id} = ${changes.recordId}::uuid
  )`;
  return listChanges(database, shopId, range, and(eq(changes.isSale, true), saleFilter));
}

export async function findLastSaleCursor(database: Queryable, shopId: string): Promise<number | null> {
  const rows = await database
    .select({ cursor: max(changes.cursor) })
    .from(changes)
    .where(and(eq(changes.shopId, shopId), eq(changes.isSale, true)));
  return getOnlyRow(rows).cursor;
}
