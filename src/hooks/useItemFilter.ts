import { useCallback, useMemo, useState } from 'react';
import type { Item } from '../shared/api/generated';
import { useAppSelector } from '../shared/redux/hooks';
import { selectItemCategories } from '../shared/redux/items/itemSelectors';
import { runInFrames } from '../shared/runInFrames';
import type { SearchIndex } from '../shared/search/createSearchIndex';

interface ItemFilter {
  query: string;
  setQuery: (query: string) => void;
  category: string | null;
  setCategory: (category: string | null) => void;
  matches: readonly Item[];
  /** Call when the search field gains focus. */
  prepareSearch: () => void;
}

/** A search covers all categories, and choosing a category ends the search. */
export function useItemFilter(index: SearchIndex<Item>): ItemFilter {
  const categories = useAppSelector(selectItemCategories);
  const [query, setQuery] = useState('');
  const [chosenCategory, setChosenCategory] = useState<string | null>(null);
  const category =
    query === '' && chosenCategory !== null && categories.includes(chosenCategory) ? chosenCategory : null;
  const matches = useMemo(
    () => (category === null ? index.search(query) : index.values.filter(item => item.category === category)),
    [index, query, category],
  );

  const setCategory = useCallback((nextCategory: string | null) => {
    setChosenCategory(nextCategory);
    setQuery('');
  }, []);

  return { query, setQuery, category, setCategory, matches, prepareSearch: () => runInFrames(() => index.advance()) };
}
