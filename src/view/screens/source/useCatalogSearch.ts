import { useEffect, useMemo } from 'react';
import type { CatalogProduct } from '../../../shared/api/generated';
import { cacheProducts } from '../../../shared/redux/catalog/catalogCache';
import { useCatalogPagesInfiniteQuery } from '../../../shared/redux/catalog/catalogPagesApi';
import { selectCachedMatches } from '../../../shared/redux/catalog/catalogSelectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;

export interface CatalogSearch {
  products: readonly CatalogProduct[];
  isLoading: boolean;
  /** Undefined unless the last request failed. */
  error: unknown;
  reload: () => void;
  loadNextPage: () => void;
}

/** Shows the cached matches at once, and the server's as soon as they arrive. */
export function useCatalogSearch(query: string, category: string | null): CatalogSearch {
  const dispatch = useAppDispatch();
  const q = useDebouncedValue(query.trim(), SEARCH_DELAY_MS);
  const isTyping = q !== query.trim();
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = useCatalogPagesInfiniteQuery({
    q,
    category: category ?? undefined,
  });
  const pages = isTyping ? undefined : currentData?.pages;
  // A product whose rank changed between two requests can be on both pages.
  const fetchedProducts = useMemo(
    () => pages && [...new Map(pages.flatMap(page => page.products).map(product => [product.id, product])).values()],
    [pages],
  );
  const products = useAppSelector(state => fetchedProducts ?? selectCachedMatches(state, query, category));
  const isLoading = isTyping || isFetching;

  const lastPage = pages?.at(-1);
  useEffect(() => {
    if (lastPage) {
      void dispatch(cacheProducts(lastPage.products));
    }
  }, [dispatch, lastPage]);

  return {
    products,
    isLoading,
    error: isLoading ? undefined : error,
    reload: () => void refetch(),
    loadNextPage: () => {
      if (fetchedProducts && hasNextPage && !isLoading) {
        void fetchNextPage();
      }
    },
  };
}
