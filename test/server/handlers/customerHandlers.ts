import { calculateRepaymentEffects, createManualDebtEntry, createSaleDebtEntry, type DebtEntry } from '@tiemloc/domain';
import type { Sale } from '../../../src/shared/api/generated';
import type { ShopData } from '../ShopData';
import type { Handlers } from '../types';

export function applySaleDebt(shop: ShopData, sale: Sale, event: 'sale' | 'void'): void {
  const entry = createSaleDebtEntry(sale);
  if (entry) {
    shop.put('debtEntries', { ...entry, voided: event === 'void' });
  }
}

function storeManualEntry(shop: ShopData, entry: DebtEntry): DebtEntry {
  if (entry.kind === 'repayment') {
    const { date, totalsDelta } = calculateRepaymentEffects(entry, entry.voided ? 'void' : 'repayment');
    shop.addTotals(date, totalsDelta);
  }
  return shop.put('debtEntries', entry);
}

export const customerHandlers = {
  saveCustomer: ({ id, customerInput }, { shop }) => shop.put('customers', { id, phone: null, ...customerInput }),

  recordDebtEntry({ debtEntryInput }, { shop }) {
    shop.get('customers', debtEntryInput.customerId);
    return shop.find('debtEntries', debtEntryInput.id) ?? storeManualEntry(shop, createManualDebtEntry(debtEntryInput));
  },

  voidDebtEntry({ id }, { shop }) {
    const entry = shop.get('debtEntries', id);
    return entry.voided ? entry : storeManualEntry(shop, { ...entry, voided: true });
  },
} satisfies Handlers;
