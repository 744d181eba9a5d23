import { getIntervalStart, listDates, type BusinessDate, type Interval } from './businessDate';

/** Additive figures of one business date. Every revenue figure of the product is a sum of these. */
export const emptyTotals = {
  saleCount: 0,
  /** Net of refunds, as is vatVnd. */
  salesVnd: 0,
  vatVnd: 0,
  /** How sales were paid, before refunds. */
  cashVnd: 0,
  transferVnd: 0,
  creditVnd: 0,
  purchasesVnd: 0,
  repaymentCashVnd: 0,
  repaymentTransferVnd: 0,
  refundCashVnd: 0,
  refundTransferVnd: 0,
  /** Refunds that were deducted from debts. */
  refundCreditVnd: 0,
  /** The part of salesVnd whose cost is known, and that cost. */
  costedSalesVnd: 0,
  costOfGoodsVnd: 0,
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

export function sumRefunds(totals: Totals): number {
  return totals.refundCashVnd + totals.refundTransferVnd + totals.refundCreditVnd;
}

/** The money that sales and repayments brought in, less refunds. */
export function calculateNetReceipts(totals: Totals): { cashVnd: number; transferVnd: number } {
  return {
    cashVnd: totals.cashVnd + totals.repaymentCashVnd - totals.refundCashVnd,
    transferVnd: totals.transferVnd + totals.repaymentTransferVnd - totals.refundTransferVnd,
  };
}

/** Sales of unknown cost are excluded and reported apart. `profitVnd` is null when no cost is known. */
export function calculateGrossProfit(totals: Totals): { profitVnd: number | null; uncostedSalesVnd: number } {
  const { salesVnd, costedSalesVnd, costOfGoodsVnd } = totals;
  const hasKnownCost = costedSalesVnd !== 0 || costOfGoodsVnd !== 0;
  return {
    profitVnd: hasKnownCost ? costedSalesVnd - costOfGoodsVnd : null,
    uncostedSalesVnd: salesVnd - costedSalesVnd,
  };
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
