import { createSelector } from '@reduxjs/toolkit';
import { compareStrings, calculateDebt, calculateTotalOwed, type DebtEntry } from '@tiemloc/domain';
import type { Customer } from '../../api/generated';
import { createCollectionSelector } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

export interface CustomerAccount extends Customer {
  /** Negative when the shop owes the customer. */
  debtVnd: number;
  /** Newest first. */
  entries: DebtEntry[];
}

const selectEntriesByCustomerId = createSelector([createCollectionSelector('debtEntries')], entries => {
  const entriesByCustomerId = new Map<string, DebtEntry[]>();
  for (const entry of [...entries].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))) {
    const customerEntries = entriesByCustomerId.get(entry.customerId) ?? [];
    customerEntries.push(entry);
    entriesByCustomerId.set(entry.customerId, customerEntries);
  }
  return entriesByCustomerId;
});

/** The highest debt comes first. */
export const selectCustomerAccounts = createSelector(
  [createCollectionSelector('customers'), selectEntriesByCustomerId],
  (customers, entriesByCustomerId): CustomerAccount[] =>
    customers
      .map(customer => {
        const entries = entriesByCustomerId.get(customer.id) ?? [];
        return { ...customer, entries, debtVnd: calculateDebt(entries) };
      })
      .sort((a, b) => b.debtVnd - a.debtVnd || compareStrings(a.name, b.name)),
);

export function selectCustomerAccount(state: RootState, id: string | null): CustomerAccount | undefined {
  return id === null ? undefined : selectCustomerAccounts(state).find(account => account.id === id);
}

export const selectTotalOwed = createSelector([selectCustomerAccounts], accounts =>
  calculateTotalOwed(accounts.map(account => account.debtVnd)),
);
