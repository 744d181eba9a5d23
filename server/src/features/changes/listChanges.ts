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

/** Returns the cursor before the first change of a recent sale, or 0 when the shop has no recent sale. */
async function findRecentSalesCursor(database: Queryable, shopId: string, isRecent: SQL): Promise<number> {
  const { rows } = await database.execute<{ cursor: string | null }>(sql`
    select min((
      select ${changes.cursor} - 1 from ${changes}
      where ${changes.shopId} = ${shopId} and ${changes.collection} = 'sales' and ${changes.recordId} = ${sales.id}::text
    )) as cursor
    from ${sales} where ${sales.shopId} = ${shopId} and ${isRecent}`);
  return Number(getOnlyRow(rows).cursor ?? 0);
}

/** Omits old sales, except those that were voided or whose invoice was cancelled: a device may be showing them. */
export async function listSaleChanges(
  database: Queryable,
  shopId: string,
  range: ChangeRange,
  now: Date,
): Promise<ChangeRow[]> {
  if (range.limit === 0) {
    return [];
  }
  const isRecent = gte(sales.createdAt, getStartOfDay(getOldestDeviceSaleDate(getBusinessDate(now))));
  // A new device shows no old sale, so it skips the years of changes that precede the recent ones.
  const cursor = range.cursor === 0 ? await findRecentSalesCursor(database, shopId, isRecent) : range.cursor;
  const isReplicated = or(isRecent, eq(sales.status, 'voided'), eq(sales.invoiceStatus, 'cancelled'));
  // A scalar subquery is one index lookup per change. A join may read all of the shop's sales for every page.
  const saleFilter = sql`(
    select ${isReplicated} from ${sales} where ${sales.shopId} = ${shopId} and ${sales.id} = ${changes.recordId}::uuid
  )`;
  return listChanges(database, shopId, { ...range, cursor }, and(eq(changes.isSale, true), saleFilter));
}

export async function findLastSaleCursor(database: Queryable, shopId: string): Promise<number | null> {
  const rows = await database
    .select({ cursor: max(changes.cursor) })
    .from(changes)
    .where(and(eq(changes.shopId, shopId), eq(changes.isSale, true)));
  return getOnlyRow(rows).cursor;
}
