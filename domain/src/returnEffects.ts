import type { ItemSales } from './bestSellers';
import { getBusinessDate } from './businessDate';
import { createSaleDebtEntry, type DebtEntry } from './debts';
import { calculateSum } from './money';
import { calculateBaseThousandths, sumBaseThousandthsByItem, type SaleEffects } from './saleEffects';
import type { ReturnLine, SaleReturn } from './saleReturns';

function sumLines(lines: readonly ReturnLine[], field: 'refundVnd' | 'vatVnd' | 'costOfGoodsVnd'): number {
  return calculateSum(lines.map(line => line[field] ?? 0));
}

/** A return counts on its own date. Goods that are not restocked keep their cost, which makes them a loss. */
export function calculateReturnEffects(saleReturn: SaleReturn): SaleEffects & { debtEntry: DebtEntry | null } {
  const { saleId, lines, restocks, totalVnd, creditVnd, payMethod, createdAt } = saleReturn;
  const costedLines = lines.filter(line => line.costOfGoodsVnd !== null);
  const restockedLines = restocks ? lines : [];
  const creditEntry = createSaleDebtEntry(saleReturn);
  return {
    date: getBusinessDate(createdAt),
    totalsDelta: {
      salesVnd: -totalVnd,
      vatVnd: -sumLines(lines, 'vatVnd'),
      costedSalesVnd: -sumLines(costedLines, 'refundVnd'),
      costOfGoodsVnd: -sumLines(restockedLines, 'costOfGoodsVnd'),
      refundCreditVnd: creditVnd,
      [payMethod === 'cash' ? 'refundCashVnd' : 'refundTransferVnd']: totalVnd - creditVnd,
    },
    stockDeltas: [...sumBaseThousandthsByItem(restockedLines)].map(([itemId, stockThousandths]) => ({
      itemId,
      stockThousandths,
      saleCount: 0,
    })),
    debtEntry: creditEntry && { ...creditEntry, kind: 'return', amountVnd: -creditVnd, saleId },
  };
}

/** Negative entries for the ranking of best sellers. */
export function listReturnedItemSales({ lines }: Pick<SaleReturn, 'lines'>): ItemSales[] {
  return lines.map(line => ({
    itemId: line.itemId,
    name: line.name,
    qtyThousandths: -calculateBaseThousandths(line),
    revenueVnd: -line.refundVnd,
  }));
}
