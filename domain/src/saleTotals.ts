import { allocateByLargestRemainder, calculateSum, scaleRoundHalfUp } from './money';
import { convertToThousandths } from './quantity';

export const vatRates = [0, 5, 8, 10] as const;
export type VatRate = (typeof vatRates)[number];

export interface PricedLine {
  qty: number;
  /** Includes VAT. */
  unitPriceVnd: number;
  vatRate: VatRate;
  discountVnd: number;
}

export interface PricedSale {
  lines: readonly PricedLine[];
  /** The discount on the whole sale, in addition to the lines' own. */
  discountVnd: number;
}

export interface LineTotals {
  /** What the customer pays for the line, after both discounts. */
  netVnd: number;
  vatVnd: number;
}

export interface SaleTotals {
  lines: LineTotals[];
  /** After line discounts, before the sale discount. */
  subtotalVnd: number;
  totalVnd: number;
  vatVnd: number;
}

export function calculateLineAmount(line: Pick<PricedLine, 'qty' | 'unitPriceVnd'>): number {
  return scaleRoundHalfUp(line.unitPriceVnd, convertToThousandths(line.qty), 1000);
}

export function calculateIncludedVat(amountVnd: number, vatRate: VatRate): number {
  return scaleRoundHalfUp(amountVnd, vatRate, 100 + vatRate);
}

/** A discount is capped at the amount that it applies to, so no total is negative. */
export function calculateSaleTotals(sale: PricedSale): SaleTotals {
  const amountsVnd = sale.lines.map(line => Math.max(0, calculateLineAmount(line) - line.discountVnd));
  const subtotalVnd = calculateSum(amountsVnd);
  const discountVnd = Math.min(sale.discountVnd, subtotalVnd);
  const discountSharesVnd = allocateByLargestRemainder(discountVnd, amountsVnd);
  const lines = sale.lines.map((line, index) => {
    const netVnd = (amountsVnd[index] ?? 0) - (discountSharesVnd[index] ?? 0);
    return { netVnd, vatVnd: calculateIncludedVat(netVnd, line.vatRate) };
  });
  return {
    lines,
    subtotalVnd,
    totalVnd: subtotalVnd - discountVnd,
    vatVnd: calculateSum(lines.map(line => line.vatVnd)),
  };
}
