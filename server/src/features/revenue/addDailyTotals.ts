import { sumTotals, totalsFields, type BusinessDate, type Totals } from '@tiemloc/domain';
import { defineQuery } from '../../database/defineQuery';
import { bindRows, selectBoundRows } from '../../database/selectRows';
import { addExcluded } from '../../database/sqlFragments';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { dailyTotals } from './tables';

const getAddTotalsQuery = defineQuery('add_daily_totals', database =>
  database
    .insert(dailyTotals)
    .select(selectBoundRows(dailyTotals))
    .onConflictDoUpdate({
      target: [dailyTotals.shopId, dailyTotals.date],
      set: Object.fromEntries(totalsFields.map(field => [field, addExcluded(dailyTotals[field])])),
    }),
);

/** Adds each delta to the totals of its date, in one statement. */
export async function addDailyTotals(
  { transaction, shopId, markChanged }: ShopTransaction,
  deltas: { date: BusinessDate; totalsDelta: Partial<Totals> }[],
): Promise<void> {
  const totalsByDate = new Map<BusinessDate, Totals>();
  for (const { date, totalsDelta } of deltas) {
    totalsByDate.set(date, sumTotals([totalsByDate.get(date) ?? {}, totalsDelta]));
  }
  await getAddTotalsQuery(transaction).execute(
    bindRows<typeof dailyTotals>([...totalsByDate].map(([date, totals]) => ({ shopId, date, ...totals }))),
  );
  markChanged('dailyTotals', [...totalsByDate.keys()]);
}
