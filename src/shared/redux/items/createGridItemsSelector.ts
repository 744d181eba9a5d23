import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compareStrings } from '@tiemloc/domain';
import type { Item } from '../../api/generated';
import { selectHasCompletedFirstSync, selectRecord } from '../../sync/syncSelectors';
import { selectToday } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { selectItems } from './itemSelectors';

/** Most often sold first. */
function sortByFrequency(state: RootState, items: readonly Item[]): Item[] {
  return items
    .map(item => ({ item, saleCount: selectRecord(state, 'stockLevels', item.id)?.saleCount ?? 0 }))
    .sort((a, b) => b.saleCount - a.saleCount || compareStrings(a.item.name, b.item.name))
    .map(({ item }) => item);
}

/**
 * Creates the selector of the items in the order of the Sell grid. They are ranked once a day and after the first
 * sync, so that neither a sale nor an edit moves a tile or sorts the shop again. Items added since then come last.
 */
export function createGridItemsSelector(getState: () => RootState): (state: RootState) => Item[] {
  const selectRanksById = createSelector(
    [selectToday, selectHasCompletedFirstSync],
    () => new Map(sortByFrequency(getState(), selectItems(getState())).map((item, rank) => [item.id, rank])),
    { memoize: lruMemoize },
  );

  return createSelector([selectItems, selectRanksById], (items, ranksById) => {
    const rankedItems = new Array<Item | undefined>(ranksById.size);
    const addedItems: Item[] = [];
    for (const item of items) {
      const rank = ranksById.get(item.id);
      if (rank === undefined) {
        addedItems.push(item);
      } else {
        rankedItems[rank] = item;
      }
    }
    return [...rankedItems.filter(item => item !== undefined), ...sortByFrequency(getState(), addedItems)];
  });
}
