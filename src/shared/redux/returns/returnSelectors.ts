import { getBusinessDate, type BusinessDate } from '@tiemloc/domain';
import type { SaleReturn } from '../../api/generated';
import { createCollectionSelector, selectSyncStatus } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

const selectAllReturns = createCollectionSelector('saleReturns');

/** Oldest first. A rejected return changes no figure, so it is omitted. */
function selectMatchingReturns(state: RootState, isMatch: (saleReturn: SaleReturn) => boolean): SaleReturn[] {
  return selectAllReturns(state)
    .filter(saleReturn => isMatch(saleReturn) && selectSyncStatus(state, 'saleReturns', saleReturn.id) !== 'rejected')
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** Returns a new array each time, so subscribe with `shallowEqual`. */
export function selectSaleReturns(state: RootState, saleId: string): SaleReturn[] {
  return selectMatchingReturns(state, saleReturn => saleReturn.saleId === saleId);
}

export function selectReturnsOnDate(state: RootState, date: BusinessDate): SaleReturn[] {
  return selectMatchingReturns(state, saleReturn => getBusinessDate(saleReturn.createdAt) === date);
}
