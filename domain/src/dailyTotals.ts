import { getIntervalStart, listDates, type BusinessDate, type Interval } from './businessDate';

/** Additive figures of one business date. Every revenue figure of the product is a sum of these. */
export const emptyTotals = {
  saleCount: 0,
  salesVnd: 0,
  vatVnd: 0,
  cashVnd: 0,
  transferVnd: 0,
  creditVnd: 0,
  purchasesVnd: 0,
  repaymentCashVnd: 0,
  repaymentTransferVnd: 0,
};

export type Totals = typeof emptyTotals;
export type RevenueBucket = Totals & { startDate: BusinessDate };

export const totalsFields = Object.keys(emptyTotals) as (keyof Totals)[];

export function sumTotals(addends: readonly Partial<Totals>[]): Totals {
  const sum = { ...emptyTotals };
  for (const addend of addends) {
    for (const field of totalsFields) {
      sum[field] += addend[field] ?? 0;
    }
  }
  return sum;
}

/** Returns one bucket for each interval that overlaps the inclusive range, empty intervals included. */
export function calculateRevenueBuckets(
  range: { from: BusinessDate; to: BusinessDate; interval: Interval },
  findDailyTotals: (date: BusinessDate) => Totals | undefined,
): RevenueBucket[] {
  const totalsByStartDate = new Map<BusinessDate, Totals>();
  for (const date of listDates(range.from, range.to)) {
    const startDate = getIntervalStart(date, range.interval);
    totalsByStartDate.set(startDate, sumTotals([totalsByStartDate.get(startDate) ?? {}, findDailyTotals(date) ?? {}]));
  }
  return [...totalsByStartDate].map(([startDate, totals]) => ({ startDate, ...totals }));
}
