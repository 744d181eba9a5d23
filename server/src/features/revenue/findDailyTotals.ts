import type { BusinessDate } from '@tiemloc/domain';
import { and, between, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { DailyTotals } from './schemas';
import { dailyTotals } from './tables';

function selectDailyTotals(database: Queryable, shopId: string, dateCondition: SQL): Promise<DailyTotals[]> {
  const { shopId: shopIdColumn, date, ...totalsColumns } = getTableColumns(dailyTotals);
  return database
    .select({ id: date, ...totalsColumns })
    .from(dailyTotals)
    .where(and(eq(shopIdColumn, shopId), dateCondition));
}

export function findDailyTotals(database: Queryable, shopId: string, dates: BusinessDate[]): Promise<DailyTotals[]> {
  return selectDailyTotals(database, shopId, equalsAny(dailyTotals.date, dates));
}

export function listDailyTotals(
  database: Queryable,
  shopId: string,
  range: { from: BusinessDate; to: BusinessDate },
): Promise<DailyTotals[]> {
  return selectDailyTotals(database, shopId, between(dailyTotals.date, range.from, range.to));
}
