import { sumTotals, totalsFields, type BusinessDate, type Totals } from '@tiemloc/domain';
import { selectRows } from '../../database/selectRows';
import { addExcluded } from '../../database/sqlFragments';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { dailyTotals } from './tables';

/** Adds each delta to the totals of its date, in one statement. */
export async function addDailyTotals(
  { transaction, shopId, markChanged }: ShopTransaction,
  deltas: { date: BusinessDate; totalsDelta: Partial<Totals> }[],
): Promise<void> {
  const totalsByDate = new Map<BusinessDate, Totals>();
  for (const { date, totalsDelta } of deltas) {
    totalsByDate.set(date, sumTotals([totalsByDate.get(date) ?? {}, totalsDelta]));
  }
  await transaction
    .insert(dailyTotals)
    .select(
      selectRows(
        dailyTotals,
        [...totalsByDate].map(([date, totals]) => ({ shopId, date, ...totals })),
      ),
    )
    .onConflictDoUpdate({
      target: [dailyTotals.shopId, dailyTotals.date],
      set: Object.fromEntries(totalsFields.map(field => [field, addExcluded(dailyTotals[field])])),
    });
  markChanged('dailyTotals', [...totalsByDate.keys()]);
}
