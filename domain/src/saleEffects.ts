import { getBusinessDate, type BusinessDate } from './businessDate';
import type { Totals } from './dailyTotals';
import { scaleRoundHalfUp } from './money';
import { convertToThousandths } from './quantity';
import { calculateSaleTotals, type PricedLine } from './saleTotals';

export const payMethods = ['cash', 'transfer'] as const;
export type PayMethod = (typeof payMethods)[number];

interface StockLine {
  itemId: string | null;
  qty: number;
  /** Base units in one selling unit. */
  factor: number;
}

export interface CostedLine extends StockLine, PricedLine {
  /** The cost of one base unit, or null when unknown. */
  costVnd: number | null;
}

interface RecordedSale {
  lines: readonly CostedLine[];
  discountVnd: number;
  totalVnd: number;
  vatVnd: number;
  creditVnd: number;
  payMethod: PayMethod;
  createdAt: Date | string;
}

export interface StockDelta {
  itemId: string;
  stockThousandths: number;
  saleCount: number;
}

export interface SaleEffects {
  date: BusinessDate;
  totalsDelta: Partial<Totals>;
  stockDeltas: StockDelta[];
}

export function calculateBaseThousandths(line: Omit<StockLine, 'itemId'>): number {
  return scaleRoundHalfUp(convertToThousandths(line.qty), convertToThousandths(line.factor), 1000);
}

/** Sums the lines' quantities for each item, in thousandths of its base unit. Free-text lines are skipped. */
export function sumBaseThousandthsByItem(lines: readonly StockLine[]): Map<string, number> {
  const thousandthsByItem = new Map<string, number>();
  for (const line of lines) {
    if (line.itemId !== null) {
      thousandthsByItem.set(line.itemId, (thousandthsByItem.get(line.itemId) ?? 0) + calculateBaseThousandths(line));
    }
  }
  return thousandthsByItem;
}

/** Returns null when the cost is unknown. */
export function calculateLineCost(line: Pick<CostedLine, 'qty' | 'factor' | 'costVnd'>): number | null {
  return line.costVnd === null ? null : scaleRoundHalfUp(line.costVnd, calculateBaseThousandths(line), 1000);
}

function sumCostedLines(sale: RecordedSale): Pick<Totals, 'costedSalesVnd' | 'costOfGoodsVnd'> {
  const lineTotals = calculateSaleTotals(sale).lines;
  const sums = { costedSalesVnd: 0, costOfGoodsVnd: 0 };
  for (const [index, line] of sale.lines.entries()) {
    const costVnd = calculateLineCost(line);
    if (costVnd !== null) {
      sums.costedSalesVnd += lineTotals[index]?.netVnd ?? 0;
      sums.costOfGoodsVnd += costVnd;
    }
  }
  return sums;
}

/** Returns what a sale adds to the daily totals and to stock. A void is the exact inverse, on the sale's date. */
export function calculateSaleEffects(sale: RecordedSale, event: 'sale' | 'void'): SaleEffects {
  const sign = event === 'sale' ? 1 : -1;
  const paidField = sale.payMethod === 'cash' ? 'cashVnd' : 'transferVnd';
  const { costedSalesVnd, costOfGoodsVnd } = sumCostedLines(sale);
  return {
    date: getBusinessDate(sale.createdAt),
    totalsDelta: {
      saleCount: sign,
      salesVnd: sign * sale.totalVnd,
      vatVnd: sign * sale.vatVnd,
      creditVnd: sign * sale.creditVnd,
      costedSalesVnd: sign * costedSalesVnd,
      costOfGoodsVnd: sign * costOfGoodsVnd,
      [paidField]: sign * (sale.totalVnd - sale.creditVnd),
    },
    stockDeltas: [...sumBaseThousandthsByItem(sale.lines)].map(([itemId, thousandths]) => ({
      itemId,
      stockThousandths: -sign * thousandths,
      saleCount: sign,
    })),
  };
}
