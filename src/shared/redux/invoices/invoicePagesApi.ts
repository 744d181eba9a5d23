import { api, type InvoicePage, type ListInvoicesApiArg } from '../../api/generated';

/** The generated `listInvoices` as an infinite query. Invoices are paged from the server and never stored on the phone. */
export const { useInvoicePagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    invoicePages: build.infiniteQuery<InvoicePage, Pick<ListInvoicesApiArg, 'status'>, number | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: '/invoices',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
    }),
  }),
});
