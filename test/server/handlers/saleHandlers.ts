import {
  calculateRevenueBuckets,
  calculateSaleEffects,
  calculateSaleTotals,
  findSaleViolation,
  findVoidAfterReturnViolation,
  findVoidViolation,
  getBusinessDate,
} from '@tiemloc/domain';
import { isDeepStrictEqual } from 'node:util';
import type { Sale, SaleInput, SaleResult } from '../../../src/shared/api/generated';
import type { ShopData } from '../ShopData';
import { HttpError, type Handlers } from '../types';
import { applySaleDebt } from './customerHandlers';
import { listSaleReturns } from './returnHandlers';

function createSale(shopId: string, { hasInvoiceDraft, ...input }: SaleInput): Sale {
  const lines = input.lines.map(line => ({
    itemId: null,
    unit: null,
    factor: 1,
    discountVnd: 0,
    costVnd: null,
    ...line,
  }));
  const fields = { receiptNumber: null, discountVnd: 0, creditVnd: 0, customerId: null, ...input, lines };
  const { totalVnd, vatVnd } = calculateSaleTotals(fields);
  return {
    ...fields,
    shopId,
    totalVnd,
    vatVnd,
    status: 'completed',
    voidReason: null,
    invoiceStatus: hasInvoiceDraft ? 'draft' : null,
  };
}

function applySaleEffects(shop: ShopData, sale: Sale, event: 'sale' | 'void'): void {
  const { date, totalsDelta, stockDeltas } = calculateSaleEffects(sale, event);
  shop.addTotals(date, totalsDelta);
  applySaleDebt(shop, sale, event);
  stockDeltas.forEach(delta => shop.addStock(delta.itemId, delta.stockThousandths, delta.saleCount));
}

export function storeSale(shop: ShopData, input: SaleInput): SaleResult {
  const sale = createSale(shop.id, input);
  const storedSale = shop.find('sales', sale.id);
  const isConflict = storedSale !== undefined && !isDeepStrictEqual(storedSale.lines, sale.lines);
  const error = isConflict ? { code: 'sale_conflict', message: 'Different lines' } : findSaleViolation(sale);
  if (error) {
    return { id: sale.id, status: 'rejected', error };
  }
  if (!storedSale) {
    applySaleEffects(shop, shop.put('sales', sale), 'sale');
  }
  return { id: sale.id, status: 'accepted' };
}

export const saleHandlers = {
  syncSales: ({ saleBatch }, { shop }) => ({ results: saleBatch.sales.map(input => storeSale(shop, input)) }),

  getSale: ({ id }, { shop }) => shop.get('sales', id),

  listSales: ({ date }, { shop }) => ({
    sales: shop.list('sales').filter(sale => getBusinessDate(sale.createdAt) === date),
  }),

  voidSale({ id, voidRequest }, { shop }) {
    const sale = shop.get('sales', id);
    if (sale.status === 'voided') {
      return sale;
    }
    const violation = findVoidViolation(sale) ?? findVoidAfterReturnViolation(listSaleReturns(shop, id));
    if (violation) {
      throw new HttpError(409, violation.code);
    }
    applySaleEffects(shop, sale, 'void');
    return shop.put('sales', { ...sale, status: 'voided', voidReason: voidRequest.reason });
  },

  getRevenue: ({ from, to, interval = 'day' }, { shop }) => ({
    buckets: calculateRevenueBuckets({ from, to, interval }, date => shop.find('dailyTotals', date)),
  }),
} satisfies Handlers;
