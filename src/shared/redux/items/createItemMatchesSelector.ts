import { lruMemoize } from '@reduxjs/toolkit';
import type { Item } from '../../api/generated';
import type { SearchIndex } from '../../search/createSearchIndex';
import { createSteppedSelector, type Advance, type SteppedSelector } from '../../steps/SteppedSelector';

export interface ItemMatches {
  /** False when the list has no items, whatever the filter. */
  hasItems: boolean;
  items: readonly Item[];
}

/** Creates a selector of the list's items in `category`, or without one, of those that match `query`. */
export function createItemMatchesSelector(
  selectList: SteppedSelector<SearchIndex<Item>>,
  query: string,
  category: string | null,
): SteppedSelector<ItemMatches> {
  const advanceSearchKeys: Advance = state => query !== '' && selectList(state).advance();
  const findMatches = lruMemoize((list: SearchIndex<Item>): ItemMatches => ({
    hasItems: list.values.length > 0,
    items: category === null ? list.search(query) : list.values.filter(item => item.category === category),
  }));
  return createSteppedSelector([selectList.advance, advanceSearchKeys], state => findMatches(selectList(state)));
}
