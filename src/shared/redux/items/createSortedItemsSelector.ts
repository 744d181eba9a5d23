import type { Item } from '../../api/generated';
import type { SearchIndex } from '../../search/createSearchIndex';
import { createIncrementalSelector, type IncrementalSelector } from '../../sync/createIncrementalSelector';
import { createItemSearchIndex } from './itemSearch';
import { omitDeletedItems } from './itemSelectors';

/** Above this many changes, one sort is faster than a binary search for each. */
const MAX_SEARCH_COUNT = 1000;

interface ItemOrder {
  sort: (items: Item[]) => Item[];
  /** Must agree with `sort`, and be false for a tie. */
  isBefore: (first: Item, second: Item) => boolean;
}

/** Returns the index of the first of the sorted `items` that is not before `item`. */
function findLowerBound(items: readonly Item[], item: Item, { isBefore }: ItemOrder): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle] as Item, item)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function removeItems(list: SearchIndex<Item>, items: Item[], order: ItemOrder): SearchIndex<Item> {
  const indexes = items.map(item => list.values.indexOf(item, findLowerBound(list.values, item, order)));
  return list.remove(indexes.sort((a, b) => a - b));
}

function insertItems(list: SearchIndex<Item>, items: Item[], order: ItemOrder): SearchIndex<Item> {
  const sortedItems = order.sort(items);
  const indexes = sortedItems.map(item => findLowerBound(list.values, item, order));
  return list.insert(indexes, sortedItems);
}

/** Creates a selector of the searchable list of items that are not deleted. A changed item moves to its position. */
export function createSortedItemsSelector(order: ItemOrder): IncrementalSelector<SearchIndex<Item>> {
  return createIncrementalSelector(
    'items',
    () => createItemSearchIndex([]),
    (list, { removed, added }) => {
      const removedItems = omitDeletedItems(removed);
      const addedItems = omitDeletedItems(added);
      if (removedItems.length + addedItems.length <= MAX_SEARCH_COUNT) {
        return insertItems(removeItems(list, removedItems, order), addedItems, order);
      }
      const removedItemSet = new Set(removedItems);
      const keptItems = list.values.filter(item => !removedItemSet.has(item));
      return createItemSearchIndex(order.sort(keptItems.concat(addedItems)));
    },
  );
}
