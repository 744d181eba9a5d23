import {
  addDays,
  countSalesDays,
  getBusinessDate,
  getSalesWindowStart,
  getStartOfDay,
  type BusinessDate,
} from '@tiemloc/domain';
import { and, eq, gte, lt, min } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { sales } from '../sales/tables';

/** The sales from which an item's daily sales are calculated. */
export interface SalesWindow {
  startTime: Date;
  /** Exclusive. */
  endTime: Date;
  /** The number of days over which the sales are averaged. */
  dayCount: number;
  voidedSaleIds: string[];
}

/** Returns undefined when the shop completed no sale in the window. */
export async function findSalesWindow(
  database: Queryable,
  shopId: string,
  today: BusinessDate,
): Promise<SalesWindow | undefined> {
  const startTime = getStartOfDay(getSalesWindowStart(today));
  const endTime = getStartOfDay(addDays(today, 1));
  const isInWindow = and(eq(sales.shopId, shopId), gte(sales.createdAt, startTime), lt(sales.createdAt, endTime));
  const [firstSale] = await database
    .select({ createdAt: min(sales.createdAt) })
    .from(sales)
    .where(and(isInWindow, eq(sales.status, 'completed')));
  if (!firstSale?.createdAt) {
    return undefined;
  }
  const voidedSales = await database
    .select({ id: sales.id })
    .from(sales)
    .where(and(isInWindow, eq(sales.status, 'voided')));
  return {
    startTime,
    endTime,
    dayCount: countSalesDays(getBusinessDate(firstSale.createdAt), today),
    voidedSaleIds: voidedSales.map(sale => sale.id),
  };
}
