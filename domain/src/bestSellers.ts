import { calculateBaseThousandths } from './saleEffects';
import { calculateSaleTotals, type PricedLine } from './saleTotals';

interface SoldLine extends PricedLine {
  itemId: string | null;
  name: string;
  factor: number;
}

export interface ItemSales {
  itemId: string | null;
  name: string;
  /** In thousandths of the item's base unit. */
  qtyThousandths: number;
  /** After discounts. */
  revenueVnd: number;
}

export function listItemSales(sale: { lines: readonly SoldLine[]; discountVnd: number }): ItemSales[] {
  const lineTotals = calculateSaleTotals(sale).lines;
  return sale.lines.map((line, index) => ({
    itemId: line.itemId,
    name: line.name,
    qtyThousandths: calculateBaseThousandths(line),
    revenueVnd: lineTotals[index]?.netVnd ?? 0,
  }));
}

/** Merges the entries of each item, or of each name for free-text lines. The highest revenue comes first. */
export function rankItemSales(entries: readonly ItemSales[]): ItemSales[] {
  const sums = new Map<string, ItemSales>();
  for (const entry of entries) {
    const key = entry.itemId ?? entry.name;
    const sum = sums.get(key);
    sums.set(key, {
      ...entry,
      qtyThousandths: entry.qtyThousandths + (sum?.qtyThousandths ?? 0),
      revenueVnd: entry.revenueVnd + (sum?.revenueVnd ?? 0),
    });
  }
  return [...sums.values()].sort((a, b) => b.revenueVnd - a.revenueVnd);
}
