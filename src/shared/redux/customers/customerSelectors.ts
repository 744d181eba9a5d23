import { createSelector } from '@reduxjs/toolkit';
import { calculateTotalOwed, compareStrings } from '@tiemloc/domain';
import type { Customer } from '../../api/generated';
import { createCollectionSelector } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';
import { emptyDebtBalance, selectDebtBalances, type DebtBalance } from './selectDebtBalances';

export type CustomerAccount = Customer & DebtBalance;

/** Newest first. */
export const selectCustomerEntries = createSelector(
  [createCollectionSelector('debtEntries'), (_state: RootState, customerId: string) => customerId],
  (entries, customerId) =>
    entries.filter(entry => entry.customerId === customerId).sort((a, b) => compareStrings(b.createdAt, a.createdAt)),
);

/** The highest debt comes first. */
export const selectCustomerAccounts = createSelector(
  [createCollectionSelector('customers'), selectDebtBalances],
  (customers, balances): CustomerAccount[] =>
    customers
      .map(customer => ({ ...customer, ...(balances.get(customer.id) ?? emptyDebtBalance) }))
      .sort((a, b) => b.debtVnd - a.debtVnd || compareStrings(a.name, b.name)),
);

export function selectCustomerAccount(state: RootState, id: string | null): CustomerAccount | undefined {
  return id === null ? undefined : selectCustomerAccounts(state).find(account => account.id === id);
}

export const selectTotalOwed = createSelector([selectCustomerAccounts], accounts =>
  calculateTotalOwed(accounts.map(account => account.debtVnd)),
);
