import type { Sale } from '../../api/generated';

/** A sale that another API client created may have no receipt number. */
export function getSaleNumber(sale: Pick<Sale, 'id' | 'receiptNumber'>): string {
  return sale.receiptNumber ?? sale.id.slice(0, 8).toUpperCase();
}
