import { calculateNetReceipts, type Totals } from '@tiemloc/domain';
import type { TFunction } from 'i18next';

export interface DaySection {
  kind: 'cash' | 'transfer' | 'debt';
  title: string;
  /** The sum of the rows. */
  totalVnd: number;
  rows: { label: string; amountVnd: number }[];
}

/** The screen and the shared text show the same sections. */
export function listDaySections(t: TFunction, totals: Totals): DaySection[] {
  const receipts = calculateNetReceipts(totals);
  const repaidVnd = totals.repaymentCashVnd + totals.repaymentTransferVnd;
  const listMoneyRows = (salesVnd: number, repaymentVnd: number, refundVnd: number): DaySection['rows'] => [
    { label: t('revenue.dayClose.sales'), amountVnd: salesVnd },
    { label: t('revenue.dayClose.repayments'), amountVnd: repaymentVnd },
    { label: t('revenue.dayClose.refunds'), amountVnd: -refundVnd },
  ];
  return [
    {
      kind: 'cash',
      title: t('revenue.cash'),
      totalVnd: receipts.cashVnd,
      rows: listMoneyRows(totals.cashVnd, totals.repaymentCashVnd, totals.refundCashVnd),
    },
    {
      kind: 'transfer',
      title: t('revenue.transfer'),
      totalVnd: receipts.transferVnd,
      rows: listMoneyRows(totals.transferVnd, totals.repaymentTransferVnd, totals.refundTransferVnd),
    },
    {
      kind: 'debt',
      title: t('revenue.dayClose.debtChange'),
      totalVnd: totals.creditVnd - repaidVnd - totals.refundCreditVnd,
      rows: [
        { label: t('revenue.dayClose.newDebt'), amountVnd: totals.creditVnd },
        { label: t('revenue.dayClose.repayments'), amountVnd: -repaidVnd },
        { label: t('revenue.dayClose.returnsDeducted'), amountVnd: -totals.refundCreditVnd },
      ],
    },
  ];
}
