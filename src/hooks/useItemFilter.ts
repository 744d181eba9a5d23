import { useCallback, useMemo, useState } from 'react';
import type { Item } from '../shared/api/generated';
import { useAppSelector } from '../shared/redux/hooks';
import { createItemSearchIndex } from '../shared/redux/items/itemSearch';
import { selectItemCategories } from '../shared/redux/items/itemSelectors';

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
export function useItemFilter(items: readonly Item[]): ItemFilter {
  const categories = useAppSelector(selectItemCategories);
  const [query, setQuery] = useState('');
  const [chosenCategory, setChosenCategory] = useState<string | null>(null);
  const index = useMemo(() => createItemSearchIndex(items), [items]);
  const category =
    query === '' && chosenCategory !== null && categories.includes(chosenCategory) ? chosenCategory : null;
  const matches = useMemo(
    () => (category === null ? index.search(query) : items.filter(item => item.category === category)),
    [index, items, query, category],
  );

  const setCategory = useCallback((nextCategory: string | null) => {
    setChosenCategory(nextCategory);
    setQuery('');
  }, []);

  return { query, setQuery, category, setCategory, matches, prepareSearch: () => index.prepare() };
}
