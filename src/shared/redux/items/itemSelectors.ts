import { createSelector } from '@reduxjs/toolkit';
import { calculateSum, compareStrings, convertFromThousandths } from '@tiemloc/domain';
import type { Item, StockLevel } from '../../api/generated';
import { createSumsSelector } from '../../sync/createSumsSelector';
import { selectRecord } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';
import { createEmptyStockLevel } from './createStockPatch';

export function omitDeletedItems(items: readonly Item[]): Item[] {
  return items.filter(item => !item.deleted);
}

export const selectItemCountsByCategory = createSumsSelector(
  'items',
  item => item.category,
  item => (item.deleted ? 0 : 1),
);

export const selectItemCount = createSelector([selectItemCountsByCategory], counts =>
  calculateSum([...counts.values()]),
);

/** The largest category comes first. */
export const selectItemCategories = createSelector([selectItemCountsByCategory], counts =>
  [...counts]
    .flatMap(([name, count]) => (name !== null && count > 0 ? [{ name, count }] : []))
    .sort((a, b) => b.count - a.count || compareStrings(a.name, b.name))
    .map(({ name }) => name),
);

export function selectItem(state: RootState, id: string): Item | undefined {
  return selectRecord(state, 'items', id);
}

/** Returns undefined for a deleted item too. */
export function selectActiveItem(state: RootState, id: string): Item | undefined {
  const item = selectItem(state, id);
  return item?.deleted ? undefined : item;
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
