import { createSearchKey } from '@tiemloc/domain';
import type { Item } from '../../api/generated';
import type { SearchIndex } from '../../search/createSearchIndex';
import type { SteppedSelector } from '../../steps/SteppedSelector';
import { createSortedItemsSelector } from './createSortedItemsSelector';

const listWords = (name: string): string[] => createSearchKey(name).split(' ');

/** Creates a selector of the items, starting with those whose names share the most words with `name`. */
export function createSimilarItemsSelector(name: string): SteppedSelector<SearchIndex<Item>> {
  const words = new Set(listWords(name));
  return createSortedItemsSelector({
    getKey: item => listWords(item.name).filter(word => words.has(word)).length,
    compareKeys: (firstCount, secondCount) => secondCount - firstCount,
  });
}
