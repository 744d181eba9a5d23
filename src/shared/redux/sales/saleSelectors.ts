import { createSelector } from '@reduxjs/toolkit';
import { compareStrings, emptyTotals, getBusinessDate, type BusinessDate, type Totals } from '@tiemloc/domain';
import type { Sale } from '../../api/generated';
import { createGroupsSelector } from '../../sync/createGroupsSelector';
import { createCollectionSelector, selectRecord } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

/** Includes the sales that are not synced yet. */
export function selectDailyTotals(state: RootState, date: BusinessDate): Totals {
  return selectRecord(state, 'dailyTotals', date) ?? emptyTotals;
}

const selectSalesByDate = createGroupsSelector('sales', ({ createdAt }) => [getBusinessDate(createdAt)]);

/** Newest first. Complete only after `loadSalesOnDate`. */
export const selectSalesOnDate = createSelector(
  [(state: RootState, date: BusinessDate) => selectSalesByDate(state).byKey.get(date)],
  (sales = []) => [...sales].sort((a, b) => compareStrings(b.createdAt, a.createdAt)),
);

export function selectSale(state: RootState, id: string): Sale | undefined {
  return selectRecord(state, 'sales', id);
}

export const selectHasAnySale = createSelector([createCollectionSelector('dailyTotals')], days =>
  days.some(day => day.saleCount > 0),
);
