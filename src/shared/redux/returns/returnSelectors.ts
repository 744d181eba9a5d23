import { createSelector } from '@reduxjs/toolkit';
import { getBusinessDate, type BusinessDate } from '@tiemloc/domain';
import type { SaleReturn } from '../../api/generated';
import { createCollectionSelector, selectSyncStatus } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

const selectAllReturns = createCollectionSelector('saleReturns');

/** Each row of the sales list looks up its returns after every action, so the lookup must not scan them all. */
const selectReturnsBySaleId = createSelector([selectAllReturns], returns => {
  const returnsBySaleId = new Map<string, SaleReturn[]>();
  for (const saleReturn of returns) {
    returnsBySaleId.set(saleReturn.saleId, [...(returnsBySaleId.get(saleReturn.saleId) ?? []), saleReturn]);
  }
  return returnsBySaleId;
});

/** Oldest first. A rejected return changes no figure, so it is omitted. */
function listEffectiveReturns(state: RootState, returns: readonly SaleReturn[]): SaleReturn[] {
  return returns
    .filter(({ id }) => selectSyncStatus(state, 'saleReturns', id) !== 'rejected')
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** Returns a new array each time, so subscribe with `shallowEqual`. */
export function selectSaleReturns(state: RootState, saleId: string): SaleReturn[] {
  return listEffectiveReturns(state, selectReturnsBySaleId(state).get(saleId) ?? []);
}

export function selectReturnsOnDate(state: RootState, date: BusinessDate): SaleReturn[] {
  const returns = selectAllReturns(state).filter(({ createdAt }) => getBusinessDate(createdAt) === date);
  return listEffectiveReturns(state, returns);
}
