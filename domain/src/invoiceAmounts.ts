import { calculateSum, scaleRoundHalfUp } from './money';
import {
  calculateIncludedVat,
  calculateLineAmount,
  calculateSaleTotals,
  type PricedLine,
  type VatRate,
} from './saleTotals';
import type { TaxRegime } from './taxProfile';

/** A `sales` invoice shows shelf prices and no VAT. A `vat` invoice shows prices without VAT, then the VAT. */
export const invoiceForms = ['sales', 'vat'] as const;
export type InvoiceForm = (typeof invoiceForms)[number];

export interface InvoiceLine {
  name: string;
  unit: string | null;
  qty: number;
  /** Has up to 4 decimals on a VAT invoice. */
  unitPriceVnd: number;
  discountVnd: number;
  /** After the discount. */
  amountVnd: number;
  vatRate: VatRate | null;
  vatVnd: number;
}

export interface InvoiceTotals {
  amountVnd: number;
  vatVnd: number;
  totalVnd: number;
}

type NamedLine = PricedLine & Pick<InvoiceLine, 'name' | 'unit'>;

const UNIT_PRICE_SCALE = 10_000;

export function getInvoiceForm(taxRegime: TaxRegime): InvoiceForm {
  return taxRegime === 'company' ? 'vat' : 'sales';
}

/** `netVnd` is what the customer pays for the line, after all discounts and including VAT. */
function createInvoiceLine(form: InvoiceForm, line: NamedLine, netVnd: number): InvoiceLine {
  const { name, unit, qty, unitPriceVnd, vatRate } = line;
  const discountVnd = calculateLineAmount(line) - netVnd;
  if (form === 'sales') {
    return { name, unit, qty, unitPriceVnd, discountVnd, amountVnd: netVnd, vatRate: null, vatVnd: 0 };
  }
  const vatVnd = calculateIncludedVat(netVnd, vatRate);
  return {
    name,
    unit,
    qty,
    unitPriceVnd: scaleRoundHalfUp(unitPriceVnd, 100 * UNIT_PRICE_SCALE, 100 + vatRate) / UNIT_PRICE_SCALE,
    discountVnd: discountVnd - calculateIncludedVat(discountVnd, vatRate),
    amountVnd: netVnd - vatVnd,
    vatRate,
    vatVnd,
  };
}

export function createInvoiceLines(
  form: InvoiceForm,
  sale: { lines: readonly NamedLine[]; discountVnd: number },
): InvoiceLine[] {
  const lineTotals = calculateSaleTotals(sale).lines;
  return sale.lines.map((line, index) => createInvoiceLine(form, line, lineTotals[index]?.netVnd ?? 0));
}

/** The line of an adjustment invoice that takes `line` back. Subtraction from 0 avoids a negative zero. */
export function negateInvoiceLine(line: InvoiceLine): InvoiceLine {
  return {
    ...line,
    qty: 0 - line.qty,
    discountVnd: 0 - line.discountVnd,
    amountVnd: 0 - line.amountVnd,
    vatVnd: 0 - line.vatVnd,
  };
}

export function calculateInvoiceTotals(lines: readonly InvoiceLine[]): InvoiceTotals {
  const amountVnd = calculateSum(lines.map(line => line.amountVnd));
  const vatVnd = calculateSum(lines.map(line => line.vatVnd));
  return { amountVnd, vatVnd, totalVnd: amountVnd + vatVnd };
}

/** One entry for each rate that the lines use, in ascending order. Empty for a sales invoice. */
export function calculateTotalsByVatRate(lines: readonly InvoiceLine[]): (InvoiceTotals & { vatRate: VatRate })[] {
  return [...new Set(lines.flatMap(line => line.vatRate ?? []))]
    .sort((a, b) => a - b)
    .map(vatRate => ({ vatRate, ...calculateInvoiceTotals(lines.filter(line => line.vatRate === vatRate)) }));
}
