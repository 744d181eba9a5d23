import { api, type CatalogPage, type SearchCatalogApiArg } from '../../api/generated';

/** `searchCatalog` as an infinite query, which the code generator cannot produce. */
const catalogPagesApi = api.injectEndpoints({
  endpoints: build => ({
    catalogPages: build.infiniteQuery<CatalogPage, Omit<SearchCatalogApiArg, 'cursor'>, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: '/catalog',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
    }),
  }),
});

export const { useCatalogPagesInfiniteQuery } = catalogPagesApi;
