import type { BusinessDate } from './businessDate';
import type { Totals } from './dailyTotals';
import { calculateSum } from './money';
import { getQuarter, listPeriodQuarters, type TaxPeriod } from './taxPeriod';

export interface RevenueRecords {
  dailyTotals: readonly (Pick<Totals, 'salesVnd' | 'vatVnd'> & { id: BusinessDate })[];
  /** Revenue that was not recorded in the app. `id` is a quarter. */
  outsideRevenues: readonly { id: TaxPeriod; revenueVnd: number }[];
}

interface QuarterTotals {
  salesVnd: number;
  outsideVnd: number;
  /** The VAT included in the prices of salesVnd. A household does not owe it. */
  collectedVatVnd: number;
}

/** A quarter without revenue may be absent. */
export type TotalsByQuarter = Partial<Record<TaxPeriod, QuarterTotals>>;

export interface PeriodRevenue extends QuarterTotals {
  /** salesVnd plus outsideVnd. */
  revenueVnd: number;
}

export function sumTotalsByQuarter({ dailyTotals, outsideRevenues }: RevenueRecords): TotalsByQuarter {
  const totalsByQuarter: TotalsByQuarter = {};
  const getTotals = (quarter: TaxPeriod): QuarterTotals =>
    (totalsByQuarter[quarter] ??= { salesVnd: 0, outsideVnd: 0, collectedVatVnd: 0 });
  for (const day of dailyTotals) {
    const totals = getTotals(getQuarter(day.id));
    totals.salesVnd += day.salesVnd;
    totals.collectedVatVnd += day.vatVnd;
  }
  for (const outside of outsideRevenues) {
    getTotals(outside.id).outsideVnd += outside.revenueVnd;
  }
  return totalsByQuarter;
}

export function sumPeriodRevenue(totalsByQuarter: TotalsByQuarter, period: TaxPeriod): PeriodRevenue {
  const quarters = listPeriodQuarters(period);
  const sumField = (field: keyof QuarterTotals): number =>
    calculateSum(quarters.map(quarter => totalsByQuarter[quarter]?.[field] ?? 0));
  return {
    salesVnd: sumField('salesVnd'),
    outsideVnd: sumField('outsideVnd'),
    revenueVnd: sumField('salesVnd') + sumField('outsideVnd'),
    collectedVatVnd: sumField('collectedVatVnd'),
  };
}
