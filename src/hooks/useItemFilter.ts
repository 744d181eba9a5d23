import { useCallback, useMemo, useState } from 'react';
import type { Item } from '../shared/api/generated';
import { useAppSelector } from '../shared/redux/hooks';
import { createItemMatchesSelector, type ItemMatches } from '../shared/redux/items/createItemMatchesSelector';
import { selectItemCategories } from '../shared/redux/items/itemSelectors';
import type { SearchIndex } from '../shared/search/createSearchIndex';
import type { SteppedSelector } from '../shared/steps/SteppedSelector';
import { useDeferredSelector } from './useDeferredSelector';

interface ItemFilter {
  query: string;
  setQuery: (query: string) => void;
  category: string | null;
  setCategory: (category: string | null) => void;
  /** Undefined while the list is being sorted or prepared for its first search. */
  matches: ItemMatches | undefined;
}

/** A search covers all categories, and choosing a category ends the search. */
export function useItemFilter(selectList: SteppedSelector<SearchIndex<Item>>): ItemFilter {
  const categories = useAppSelector(selectItemCategories);
  const [query, setQuery] = useState('');
  const [chosenCategory, setChosenCategory] = useState<string | null>(null);
  const category =
    query === '' && chosenCategory !== null && categories.includes(chosenCategory) ? chosenCategory : null;
  const matches = useDeferredSelector(
    useMemo(() => createItemMatchesSelector(selectList, query, category), [selectList, query, category]),
  );

  const setCategory = useCallback((nextCategory: string | null) => {
    setChosenCategory(nextCategory);
    setQuery('');
  }, []);

  return { query, setQuery, category, setCategory, matches };
}
