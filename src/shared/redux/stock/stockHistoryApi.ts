import { api, type StockHistoryPage } from '../../api/generated';

/** The generated `getStockHistory` as an infinite query over an item's id. */
export const { useStockHistoryPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    stockHistoryPages: build.infiniteQuery<StockHistoryPage, string, number | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg: itemId, pageParam }) => ({
        url: `/items/${itemId}/stock-movements`,
        params: { cursor: pageParam ?? undefined },
      }),
    }),
  }),
});
