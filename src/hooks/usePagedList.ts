import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';

const PAGE_SIZE = 90;

interface PagedListProps<Value> {
  ref: RefObject<FlashListRef<Value> | null>;
  data: Value[];
  onEndReached: () => void;
}

/**
 * Props for a FlashList over search results. The list computes a layout for every element of `data`, so it gets
 * `values` a page at a time. A new `filterKey` returns it to the top of the first page.
 */
export function usePagedList<Value>(values: readonly Value[], filterKey: string): PagedListProps<Value> {
  const ref = useRef<FlashListRef<Value>>(null);
  const [paging, setPaging] = useState({ filterKey, valueCount: PAGE_SIZE });
  if (paging.filterKey !== filterKey) {
    setPaging({ filterKey, valueCount: PAGE_SIZE });
  }
  const { valueCount } = paging;
  const data = useMemo(() => values.slice(0, valueCount), [values, valueCount]);

  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  function loadNextPage(): void {
    if (valueCount < values.length) {
      setPaging({ filterKey, valueCount: valueCount + PAGE_SIZE });
    }
  }

  return { ref, data, onEndReached: loadNextPage };
}
