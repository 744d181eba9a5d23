import { createSelector } from '@reduxjs/toolkit';
import { compareStrings, convertFromThousandths } from '@tiemloc/domain';
import type { Item, StockLevel } from '../../api/generated';
import { createCollectionSelector, selectRecord } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';
import { createEmptyStockLevel } from './createStockPatch';

/** The items that are not deleted. Stock is a separate collection, so a sale does not change this array. */
export const selectItems = createSelector([createCollectionSelector('items')], items =>
  items.filter(item => !item.deleted),
);

/** The largest category comes first. */
export const selectItemCategories = createSelector([selectItems], items => {
  const itemCounts = new Map<string, number>();
  for (const { category } of items) {
    if (category !== null) {
      itemCounts.set(category, (itemCounts.get(category) ?? 0) + 1);
    }
  }
  return [...itemCounts]
    .sort(([nameA, countA], [nameB, countB]) => countB - countA || compareStrings(nameA, nameB))
    .map(([name]) => name);
});

export function selectItem(state: RootState, id: string): Item | undefined {
  return selectRecord(state, 'items', id);
}

/** Compare shallowly. */
export function selectStockLevel(state: RootState, itemId: string): StockLevel {
  return selectRecord(state, 'stockLevels', itemId) ?? createEmptyStockLevel(itemId);
}

export function selectStockThousandths(state: RootState, itemId: string): number {
  return selectRecord(state, 'stockLevels', itemId)?.stockThousandths ?? 0;
}

/** In the item's base unit. */
export function selectStock(state: RootState, itemId: string): number {
  return convertFromThousandths(selectStockThousandths(state, itemId));
}
