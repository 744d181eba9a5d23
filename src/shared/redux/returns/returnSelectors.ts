import { getBusinessDate, type BusinessDate } from '@tiemloc/domain';
import type { SaleReturn } from '../../api/generated';
import { createGroupsSelector } from '../../sync/createGroupsSelector';
import { selectSyncStatus } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

export const selectReturnsBySale = createGroupsSelector('saleReturns', ({ saleId }) => [saleId]);
export const selectReturnsByDate = createGroupsSelector('saleReturns', ({ createdAt }) => [getBusinessDate(createdAt)]);

/** Oldest first. A rejected return changes no figure, so it is omitted. */
function listEffectiveReturns(state: RootState, returns: readonly SaleReturn[]): SaleReturn[] {
  return returns
    .filter(({ id }) => selectSyncStatus(state, 'saleReturns', id) !== 'rejected')
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** Returns a new array each time, so subscribe with `shallowEqual`. */
export function selectSaleReturns(state: RootState, saleId: string): SaleReturn[] {
  return listEffectiveReturns(state, selectReturnsBySale(state).byKey.get(saleId) ?? []);
}

export function selectReturnsOnDate(state: RootState, date: BusinessDate): SaleReturn[] {
  return listEffectiveReturns(state, selectReturnsByDate(state).byKey.get(date) ?? []);
}
