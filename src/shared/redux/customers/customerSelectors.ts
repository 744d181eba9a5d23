import { createSelector } from '@reduxjs/toolkit';
import { calculateDebt, calculateTotalOwed, compareStrings } from '@tiemloc/domain';
import type { Customer } from '../../api/generated';
import { groupByKey } from '../../groupByKey';
import { createCollectionSelector } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

export interface CustomerAccount extends Customer {
  /** Negative when the shop owes the customer. */
  debtVnd: number;
}

/** Unsorted, because every sale on credit recomputes it. */
const selectEntriesByCustomerId = createSelector([createCollectionSelector('debtEntries')], entries =>
  groupByKey(entries, entry => entry.customerId),
);

/** Newest first. */
export const selectCustomerEntries = createSelector(
  [selectEntriesByCustomerId, (_state: RootState, customerId: string) => customerId],
  (entriesByCustomerId, customerId) =>
    [...(entriesByCustomerId.get(customerId) ?? [])].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

/** The highest debt comes first. */
export const selectCustomerAccounts = createSelector(
  [createCollectionSelector('customers'), selectEntriesByCustomerId],
  (customers, entriesByCustomerId): CustomerAccount[] =>
    customers
      .map(customer => ({ ...customer, debtVnd: calculateDebt(entriesByCustomerId.get(customer.id) ?? []) }))
      .sort((a, b) => b.debtVnd - a.debtVnd || compareStrings(a.name, b.name)),
);

export function selectCustomerAccount(state: RootState, id: string | null): CustomerAccount | undefined {
  return id === null ? undefined : selectCustomerAccounts(state).find(account => account.id === id);
}

export const selectTotalOwed = createSelector([selectCustomerAccounts], accounts =>
  calculateTotalOwed(accounts.map(account => account.debtVnd)),
);
