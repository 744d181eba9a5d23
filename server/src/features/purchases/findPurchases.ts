import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { Purchase } from './schemas';
import { purchases } from './tables';

export async function findPurchases(database: Queryable, shopId: string, ids: string[]): Promise<Purchase[]> {
  const { shopId: shopIdColumn, ...purchaseColumns } = getTableColumns(purchases);
  const rows = await database
    .select(purchaseColumns)
    .from(purchases)
    .where(and(eq(shopIdColumn, shopId), equalsAny(purchases.id, ids)));
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
