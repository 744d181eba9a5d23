import { useEffect, useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { useStockHistoryPagesInfiniteQuery } from '../../../shared/redux/stock/stockHistoryApi';
import {
  mergeMovements,
  selectCachedMovements,
  selectOutboxMovements,
  selectServerStockLevel,
  type HistoryMovement,
} from '../../../shared/redux/stock/stockHistorySelectors';
import { stockHistoryReceived } from '../../../shared/redux/stock/stockHistorySlice';

export interface StockHistory {
  movements: HistoryMovement[];
  isLoading: boolean;
  error: unknown;
  reload: () => void;
  loadNextPage: () => void;
}

/** This device's unsynced movements, then the server's pages, or the cached page while those are unavailable. */
export function useStockHistory(itemId: string): StockHistory {
  const dispatch = useAppDispatch();
  const outboxMovements = useAppSelector(state => selectOutboxMovements(state, itemId));
  const cachedMovements = useAppSelector(state => selectCachedMovements(state, itemId));
  // Every movement changes the stock level, so a new copy of it means that the pages are stale.
  const serverLevel = useAppSelector(state => selectServerStockLevel(state, itemId));
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useStockHistoryPagesInfiniteQuery(itemId);
  const firstPage = data?.pages[0];

  useEffect(() => void refetch(), [serverLevel, refetch]);

  useEffect(() => {
    if (firstPage) {
      dispatch(stockHistoryReceived({ itemId, movements: firstPage.movements }));
    }
  }, [dispatch, itemId, firstPage]);

  const movements = useMemo(
    () => mergeMovements(outboxMovements, data?.pages.flatMap(page => page.movements) ?? cachedMovements ?? []),
    [outboxMovements, data, cachedMovements],
  );
  return {
    movements,
    isLoading: !data && isFetching,
    error,
    reload: () => void refetch(),
    loadNextPage: () => {
      if (hasNextPage && !isFetching && !error) {
        void fetchNextPage();
      }
    },
  };
}
