import type { PayMethod } from '@tiemloc/domain';
import type { Sale } from '../../../shared/api/generated';

function isPaidBy(sale: Sale, payMethod: PayMethod): boolean {
  const isAllOnCredit = sale.creditVnd > 0 && sale.creditVnd === sale.totalVnd;
  return sale.status === 'completed' && sale.payMethod === payMethod && !isAllOnCredit;
}

/** A sale that is partly on credit matches both `credit` and the method of its paid part. */
const saleFilters = [
  { labelKey: 'common.all', isMatch: () => true },
  { labelKey: 'sales.payMethods.cash', isMatch: (sale: Sale) => isPaidBy(sale, 'cash') },
  { labelKey: 'sales.payMethods.transfer', isMatch: (sale: Sale) => isPaidBy(sale, 'transfer') },
  { labelKey: 'debts.onCredit', isMatch: (sale: Sale) => sale.status === 'completed' && sale.creditVnd > 0 },
  { labelKey: 'sales.voided', isMatch: (sale: Sale) => sale.status === 'voided' },
] as const;

export interface SaleGroup {
  labelKey: (typeof saleFilters)[number]['labelKey'];
  sales: Sale[];
}

/** Returns the groups to choose among, starting with all sales, or none when no filter would narrow the list. */
export function listSaleGroups(sales: readonly Sale[]): SaleGroup[] {
  const groups = saleFilters
    .map(({ labelKey, isMatch }) => ({ labelKey, sales: sales.filter(isMatch) }))
    .filter(group => group.sales.length > 0);
  return groups.some(group => group.sales.length < sales.length) ? groups : [];
}
