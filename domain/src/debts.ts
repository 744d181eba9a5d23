import { getBusinessDate, type BusinessDate } from './businessDate';
import type { Totals } from './dailyTotals';
import { calculateSum } from './money';
import type { PayMethod } from './saleEffects';

/** The owner records these directly. An `opening` entry is debt that arose outside the app, so it is not revenue. */
export const manualDebtKinds = ['opening', 'repayment'] as const;
export const debtKinds = [...manualDebtKinds, 'sale', 'return'] as const;
export type DebtKind = (typeof debtKinds)[number];

export interface DebtEntry {
  /** An entry that a sale or a return caused has that record's id. */
  id: string;
  customerId: string;
  kind: DebtKind;
  /** Positive when the debt grows, negative when it falls. */
  amountVnd: number;
  /** Set on a repayment. */
  payMethod: PayMethod | null;
  saleId: string | null;
  /** The owner's note, or the receipt number of the sale. */
  note: string | null;
  voided: boolean;
  createdAt: string;
}

export interface ManualDebtInput extends Pick<DebtEntry, 'id' | 'customerId' | 'createdAt'> {
  kind: (typeof manualDebtKinds)[number];
  /** Positive for both kinds. */
  amountVnd: number;
  payMethod?: PayMethod;
  note?: string | null;
}

interface CreditRecord extends Pick<DebtEntry, 'id' | 'createdAt'> {
  customerId: string | null;
  creditVnd: number;
  receiptNumber: string | null;
}

export function createManualDebtEntry({ payMethod = 'cash', note = null, ...input }: ManualDebtInput): DebtEntry {
  const entry = { ...input, note, saleId: null, voided: false };
  return input.kind === 'repayment'
    ? { ...entry, amountVnd: -input.amountVnd, payMethod }
    : { ...entry, payMethod: null };
}

/** Returns null for a sale that was paid in full. */
export function createSaleDebtEntry(sale: CreditRecord): DebtEntry | null {
  const { id, customerId, creditVnd: amountVnd, receiptNumber: note, createdAt } = sale;
  if (customerId === null || amountVnd === 0) {
    return null;
  }
  return { id, customerId, kind: 'sale', amountVnd, payMethod: null, saleId: id, note, voided: false, createdAt };
}

/** Negative when the shop owes the customer. */
export function calculateDebt(entries: readonly Pick<DebtEntry, 'amountVnd' | 'voided'>[]): number {
  return calculateSum(entries.filter(entry => !entry.voided).map(entry => entry.amountVnd));
}

/** One customer's overpayment does not reduce what the others owe. */
export function calculateTotalOwed(debtsVnd: readonly number[]): number {
  return calculateSum(debtsVnd.filter(debtVnd => debtVnd > 0));
}

/** A repayment is money received, not revenue. Its void is the exact inverse, on the repayment's date. */
export function calculateRepaymentEffects(
  repayment: DebtEntry,
  event: 'repayment' | 'void',
): { date: BusinessDate; totalsDelta: Partial<Totals> } {
  const field = repayment.payMethod === 'transfer' ? 'repaymentTransferVnd' : 'repaymentCashVnd';
  return {
    date: getBusinessDate(repayment.createdAt),
    totalsDelta: { [field]: event === 'repayment' ? -repayment.amountVnd : repayment.amountVnd },
  };
}
