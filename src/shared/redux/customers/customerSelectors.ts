import { createSelector } from '@reduxjs/toolkit';
import { calculateTotalOwed, compareStrings } from '@tiemloc/domain';
import type { Customer, DebtEntry } from '../../api/generated';
import { createSteppedSelector } from '../../steps/SteppedSelector';
import { createGroupsSelector } from '../../sync/createGroupsSelector';
import { createSumsSelector } from '../../sync/createSumsSelector';
import { createCollectionSelector, selectHasLoadedDebtEntries } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

export interface CustomerAccount extends Customer {
  /** Negative when the shop owes the customer. */
  debtVnd: number;
}

export const selectEntriesByCustomer = createGroupsSelector('debtEntries', entry => [entry.customerId]);

export const selectDebtsByCustomer = createSumsSelector(
  'debtEntries',
  entry => entry.customerId,
  entry => (entry.voided ? 0 : entry.amountVnd),
);

/** Read with `useDeferredSelector`, it turns true when the selectors below have no indexing left to do. */
export const selectHasIndexedDebts = createSteppedSelector(
  [selectDebtsByCustomer.advance, selectEntriesByCustomer.advance],
  selectHasLoadedDebtEntries,
);

function selectUnsortedEntries(state: RootState, customerId: string): readonly DebtEntry[] | undefined {
  return selectEntriesByCustomer(state).byKey.get(customerId);
}

/** Newest first. */
export const selectCustomerEntries = createSelector([selectUnsortedEntries], (entries = []) =>
  [...entries].sort((a, b) => compareStrings(b.createdAt, a.createdAt)),
);

/** Undefined for a customer without entries. UTC timestamps in ISO form compare as text. */
export const selectLatestEntryAt = createSelector(
  [selectUnsortedEntries],
  entries => entries?.reduce((latest, entry) => (entry.createdAt > latest.createdAt ? entry : latest)).createdAt,
);

/** The highest debt comes first. Empty until all debt entries are loaded, so that no partial debt is shown. */
export const selectCustomerAccounts = createSelector(
  [createCollectionSelector('customers'), selectDebtsByCustomer, selectHasLoadedDebtEntries],
  (customers, debtsByCustomer, hasLoadedDebtEntries): CustomerAccount[] =>
    (hasLoadedDebtEntries ? customers : [])
      .map(customer => ({ ...customer, debtVnd: debtsByCustomer.get(customer.id) ?? 0 }))
      .sort((a, b) => b.debtVnd - a.debtVnd || compareStrings(a.name, b.name)),
);

export function selectCustomerAccount(state: RootState, id: string | null): CustomerAccount | undefined {
  return id === null ? undefined : selectCustomerAccounts(state).find(account => account.id === id);
}

export const selectTotalOwed = createSelector([selectCustomerAccounts], accounts =>
  calculateTotalOwed(accounts.map(account => account.debtVnd)),
);
