import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CatalogOverview } from '../../api/generated';
import type { CachedProduct, CatalogSnapshot } from './CatalogStorage';

/** Mirrors CatalogStorage once it has been restored. */
interface CatalogState {
  isRestored: boolean;
  overview: CatalogOverview | undefined;
  entriesById: Record<string, CachedProduct>;
}

const initialState: CatalogState = { isRestored: false, overview: undefined, entriesById: {} };

function indexById(entries: readonly CachedProduct[]): Record<string, CachedProduct> {
  return Object.fromEntries(entries.map(entry => [entry.product.id, entry]));
}

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogRestored: (_state, { payload: { overview, entries } }: PayloadAction<CatalogSnapshot>) => ({
      isRestored: true,
      overview,
      entriesById: indexById(entries),
    }),
    overviewCached(state, { payload: overview }: PayloadAction<CatalogOverview>) {
      state.overview = overview;
    },
    productsCached(state, { payload: entries }: PayloadAction<CachedProduct[]>) {
      Object.assign(state.entriesById, indexById(entries));
    },
    productsEvicted(state, { payload: ids }: PayloadAction<string[]>) {
      ids.forEach(id => delete state.entriesById[id]);
    },
  },
});

export const { catalogRestored, overviewCached, productsCached, productsEvicted } = catalogSlice.actions;
