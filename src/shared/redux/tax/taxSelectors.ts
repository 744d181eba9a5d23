import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { listUpcomingTaxDeadlines, sumTotalsByQuarter, type TaxContext, type TaxDeadline } from '@tiemloc/domain';
import { shallowEqual } from 'react-redux';
import { createCollectionSelector } from '../../sync/syncSelectors';
import { selectToday } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { selectShop } from '../shop/shopSelectors';

/** Includes unsynced sales. Null until the rules are cached, and while no shop is open. */
export const selectTaxContext = createSelector(
  [
    (state: RootState) => state.local.taxRules.rules,
    selectShop,
    createCollectionSelector('dailyTotals'),
    createCollectionSelector('outsideRevenues'),
    selectToday,
  ],
  (rules, shop, dailyTotals, outsideRevenues, today): TaxContext | null =>
    rules && shop
      ? { rules, shop, totalsByQuarter: sumTotalsByQuarter({ dailyTotals, outsideRevenues }), today }
      : null,
);

/** For screens that open only after the rules are cached. */
export function getTaxContext(state: RootState): TaxContext {
  const context = selectTaxContext(state);
  if (!context) {
    throw new Error('The tax rules are not cached');
  }
  return context;
}

function haveSameDeadlines(first: TaxDeadline[], second: TaxDeadline[]): boolean {
  return first.length === second.length && first.every((deadline, index) => shallowEqual(deadline, second[index]));
}

/** Earliest first, and empty until the rules are cached. The array keeps its identity until a deadline changes. */
export const selectTaxDeadlines = createSelector(
  [selectTaxContext],
  context => (context ? listUpcomingTaxDeadlines(context) : []),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameDeadlines } },
);
