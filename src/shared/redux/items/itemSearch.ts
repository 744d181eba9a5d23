import type { Item } from '../../api/generated';
import { createSearchIndex, type SearchIndex } from '../../search/createSearchIndex';

export function createItemSearchIndex(items: readonly Item[]): SearchIndex<Item> {
  return createSearchIndex(items, item => item.name);
}
