import type { BusinessDate } from './businessDate';
import type { Totals } from './dailyTotals';
import { calculateSum } from './money';
import { getPeriodRange, isQuarterInPeriod, type TaxPeriod } from './taxPeriod';

export interface RevenueRecords {
  dailyTotals: readonly (Pick<Totals, 'salesVnd' | 'vatVnd'> & { id: BusinessDate })[];
  /** Revenue that was not recorded in the app. `id` is a quarter. */
  outsideRevenues: readonly { id: TaxPeriod; revenueVnd: number }[];
}

export interface PeriodRevenue {
  salesVnd: number;
  outsideVnd: number;
  /** salesVnd plus outsideVnd. */
  revenueVnd: number;
  /** The VAT included in the prices of salesVnd. A household does not owe it. */
  collectedVatVnd: number;
}

export function sumPeriodRevenue(records: RevenueRecords, period: TaxPeriod): PeriodRevenue {
  const { from, to } = getPeriodRange(period);
  const days = records.dailyTotals.filter(day => day.id >= from && day.id <= to);
  const outsideRevenues = records.outsideRevenues.filter(outside => isQuarterInPeriod(outside.id, period));
  const salesVnd = calculateSum(days.map(day => day.salesVnd));
  const outsideVnd = calculateSum(outsideRevenues.map(outside => outside.revenueVnd));
  return {
    salesVnd,
    outsideVnd,
    revenueVnd: salesVnd + outsideVnd,
    collectedVatVnd: calculateSum(days.map(day => day.vatVnd)),
  };
}
