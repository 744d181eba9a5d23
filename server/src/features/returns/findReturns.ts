import { and, asc, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { invoices, type InvoiceRow } from '../invoices/tables';
import type { SaleReturnRecord } from './schemas';
import { saleReturns } from './tables';

export interface AdjustedReturn {
  saleReturn: SaleReturnRecord;
  adjustment: InvoiceRow | null;
}

async function selectReturns(database: Queryable, shopId: string, condition: SQL): Promise<AdjustedReturn[]> {
  const rows = await database
    .select({ row: saleReturns, adjustment: invoices })
    .from(saleReturns)
    .leftJoin(invoices, and(eq(invoices.shopId, saleReturns.shopId), eq(invoices.id, saleReturns.adjustmentId)))
    .where(and(eq(saleReturns.shopId, shopId), condition))
    .orderBy(asc(saleReturns.createdAt));
  return rows.map(({ row, adjustment }) => ({
    saleReturn: { ...row, adjustmentStatus: adjustment?.status, createdAt: row.createdAt.toISOString() },
    adjustment,
  }));
}

export async function findReturns(database: Queryable, shopId: string, ids: string[]): Promise<SaleReturnRecord[]> {
  return (await selectReturns(database, shopId, equalsAny(saleReturns.id, ids))).map(row => row.saleReturn);
}

/** Oldest first. */
export function listAdjustedReturns(database: Queryable, shopId: string, saleId: string): Promise<AdjustedReturn[]> {
  return selectReturns(database, shopId, eq(saleReturns.saleId, saleId));
}

export async function listSaleReturns(
  database: Queryable,
  shopId: string,
  saleId: string,
): Promise<SaleReturnRecord[]> {
  return (await listAdjustedReturns(database, shopId, saleId)).map(row => row.saleReturn);
}
