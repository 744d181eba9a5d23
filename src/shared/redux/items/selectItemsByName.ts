import { sortByName } from '@tiemloc/domain';
import { createSortedItemsSelector } from './createSortedItemsSelector';

export const selectItemsByName = createSortedItemsSelector({
  sort: sortByName,
  // The sort is stable, so `first` moves to the front only when its name is lower.
  isBefore: (first, second) => sortByName([second, first])[0] !== second,
});
