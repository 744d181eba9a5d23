import { calculateReturnEffects, createSaleReturn, findReturnViolation } from '@tiemloc/domain';
import type { SaleReturn } from '../../../src/shared/api/generated';
import type { ShopData } from '../ShopData';
import { HttpError, type Handlers } from '../types';

export function listSaleReturns(shop: ShopData, saleId: string): SaleReturn[] {
  return shop.list('saleReturns').filter(saleReturn => saleReturn.saleId === saleId);
}

export const returnHandlers = {
  recordReturn({ id, returnInput }, { shop }) {
    const sale = shop.get('sales', id);
    const earlierReturns = listSaleReturns(shop, id);
    if (shop.find('saleReturns', returnInput.id)) {
      return { returns: earlierReturns };
    }
    const violation = findReturnViolation(sale, earlierReturns, returnInput.lines);
    if (violation) {
      throw new HttpError(409, violation.code);
    }
    const saleReturn = shop.put(
      'saleReturns',
      createSaleReturn(sale, earlierReturns, { creditVnd: 0, ...returnInput }),
    );
    const { date, totalsDelta, stockDeltas, debtEntry } = calculateReturnEffects(saleReturn);
    shop.addTotals(date, totalsDelta);
    stockDeltas.forEach(delta => shop.addStock(delta.itemId, delta.stockThousandths));
    if (debtEntry) {
      shop.put('debtEntries', debtEntry);
    }
    return { returns: listSaleReturns(shop, id) };
  },
} satisfies Handlers;
