import { compareStrings, createNameSortKey } from '@tiemloc/domain';
import { createSortedItemsSelector } from './createSortedItemsSelector';

export const selectItemsByName = createSortedItemsSelector({
  getKey: item => createNameSortKey(item.name),
  compareKeys: compareStrings,
});
