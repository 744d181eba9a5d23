import type { Item } from '../../api/generated';
import type { SearchIndex } from '../../search/createSearchIndex';
import { createSortedEntries, sortInSteps, type SortOrder } from '../../steps/sortInSteps';
import type { SteppedSelector } from '../../steps/SteppedSelector';
import { visitInSteps, type Steps } from '../../steps/Steps';
import { createIncrementalSelector } from '../../sync/createIncrementalSelector';
import type { RecordChanges } from '../../sync/RecordMap';
import { createItemSearchIndex } from './itemSearch';
import { omitDeletedItems } from './itemSelectors';

/** When more than this share of the list changes, one sort is faster than a binary search for each change. */
const MAX_MOVED_SHARE = 0.1;
const MOVED_ITEMS_PER_STEP = 32;
const FILTERED_ITEMS_PER_STEP = 4096;

type ItemList = SearchIndex<Item>;

/** Returns the index of the first of the sorted `items` whose key is not below `key`. */
function findLowerBound<Key>(items: readonly Item[], key: Key, { getKey, compareKeys }: SortOrder<Item, Key>): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareKeys(getKey(items[middle] as Item), key) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function removeItems<Key>(list: ItemList, items: Item[], order: SortOrder<Item, Key>): ItemList {
  const indexes = items.map(item => list.values.indexOf(item, findLowerBound(list.values, order.getKey(item), order)));
  return list.remove(indexes.sort((a, b) => a - b));
}

function insertItems<Key>(list: ItemList, items: Item[], order: SortOrder<Item, Key>): ItemList {
  const entries = createSortedEntries(items, order);
  const indexes = entries.map(({ key }) => findLowerBound(list.values, key, order));
  const sortedItems = entries.map(entry => entry.value);
  return list.insert(indexes, sortedItems);
}

function* moveItems<Key>(list: ItemList, changes: RecordChanges<Item>, order: SortOrder<Item, Key>): Steps<ItemList> {
  let nextList = list;
  yield* visitInSteps(changes.removed, MOVED_ITEMS_PER_STEP, items => {
    nextList = removeItems(nextList, omitDeletedItems(items), order);
  });
  yield* visitInSteps(changes.added, MOVED_ITEMS_PER_STEP, items => {
    nextList = insertItems(nextList, omitDeletedItems(items), order);
  });
  return nextList;
}

function* sortItems<Key>(list: ItemList, changes: RecordChanges<Item>, order: SortOrder<Item, Key>): Steps<ItemList> {
  const removedItems = new Set(changes.removed);
  const keptItems: Item[] = [];
  yield* visitInSteps(list.values.concat(changes.added), FILTERED_ITEMS_PER_STEP, items =>
    keptItems.push(...omitDeletedItems(items).filter(item => !removedItems.has(item))),
  );
  return createItemSearchIndex(yield* sortInSteps(keptItems, order));
}

/** Creates a selector of the searchable list of items that are not deleted. A changed item moves to its position. */
export function createSortedItemsSelector<Key>(order: SortOrder<Item, Key>): SteppedSelector<ItemList> {
  return createIncrementalSelector(
    'items',
    () => createItemSearchIndex([]),
    (list, changes) =>
      changes.removed.length + changes.added.length <= list.values.length * MAX_MOVED_SHARE
        ? moveItems(list, changes, order)
        : sortItems(list, changes, order),
  );
}
