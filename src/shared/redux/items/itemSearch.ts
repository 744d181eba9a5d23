import { sortByName } from '@tiemloc/domain';
import type { Item } from '../../api/generated';
import { createSearchIndex, type SearchIndex } from '../../search/createSearchIndex';
import { selectRecord } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

export function createItemSearchIndex(items: readonly Item[]): SearchIndex<Item> {
  return createSearchIndex(items, item => item.name);
}

export function sortItemsByName(items: readonly Item[]): Item[] {
  return sortByName(items);
}

/** Most often sold first. */
export function sortItemsByFrequency(state: RootState, items: readonly Item[]): Item[] {
  return items
    .map(item => ({ item, saleCount: selectRecord(state, 'stockLevels', item.id)?.saleCount ?? 0 }))
    .sort((a, b) => b.saleCount - a.saleCount || (a.item.name < b.item.name ? -1 : 1))
    .map(({ item }) => item);
}
