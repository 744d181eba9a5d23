/** Options for `initiate` on a query whose result a thunk consumes once: always fetch, and hold no subscription. */
export const oneTimeQuery = { subscribe: false, forceRefetch: true } as const;
