import type { TaxPeriod } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import type { OutsideRevenue } from './schemas';
import { outsideRevenues } from './tables';

export function findOutsideRevenues(
  database: Queryable,
  shopId: string,
  quarters: TaxPeriod[],
): Promise<OutsideRevenue[]> {
  return database
    .select({ id: outsideRevenues.quarter, revenueVnd: outsideRevenues.revenueVnd })
    .from(outsideRevenues)
    .where(and(eq(outsideRevenues.shopId, shopId), equalsAny(outsideRevenues.quarter, quarters)));
}

/** Replaces the quarter's amount. */
export function saveOutsideRevenue(
  { database }: Dependencies,
  shopId: string,
  { id, revenueVnd }: OutsideRevenue,
): Promise<OutsideRevenue> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    await transaction
      .insert(outsideRevenues)
      .values({ shopId, quarter: id, revenueVnd })
      .onConflictDoUpdate({ target: [outsideRevenues.shopId, outsideRevenues.quarter], set: { revenueVnd } });
    markChanged('outsideRevenues', [id]);
    return { id, revenueVnd };
  });
}
