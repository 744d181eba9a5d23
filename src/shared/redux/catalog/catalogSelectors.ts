import { createSelector } from '@reduxjs/toolkit';
import type { CatalogOverview, CatalogProduct } from '../../api/generated';
import { createSearchIndex } from '../../search/createSearchIndex';
import { createCollectionSelector } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

export function selectCachedOverview(state: RootState): CatalogOverview | undefined {
  return state.catalog.overview;
}

const selectOrders = createCollectionSelector('purchaseOrders');

/** Order lines keep ordered products available after eviction and on a new device. The newest copy wins. */
const selectProductsById = createSelector(
  [selectOrders, (state: RootState) => state.catalog.entriesById],
  (orders, entriesById) => {
    const orderedEntries = orders.flatMap(({ lines, createdAt }) =>
      lines.map(({ product }) => ({ product, fetchedAtMs: Date.parse(createdAt) })),
    );
    const entries = [...orderedEntries, ...Object.values(entriesById)].sort((a, b) => a.fetchedAtMs - b.fetchedAtMs);
    return new Map(entries.map(({ product }) => [product.id, product]));
  },
);

export function selectCachedProduct(state: RootState, id: string): CatalogProduct | undefined {
  return selectProductsById(state).get(id);
}

const selectActiveProducts = createSelector([selectProductsById], productsById =>
  [...productsById.values()].filter(product => product.active).sort((a, b) => b.popularity - a.popularity),
);

export function getProductSearchText({ name, supplierName, barcode }: CatalogProduct): string {
  return `${name} ${supplierName} ${barcode ?? ''}`;
}

const selectSearchIndex = createSelector([selectActiveProducts], products =>
  createSearchIndex(products, getProductSearchText),
);

export const selectCachedMatches = createSelector(
  [
    selectSearchIndex,
    (_state: RootState, query: string) => query,
    (_state: RootState, _query: string, category: string | null) => category,
  ],
  (index, query, category) => index.search(query).filter(product => category === null || product.category === category),
);

/** The cached products with the same barcode, cheapest first. */
export const selectCachedOtherOffers = createSelector(
  [selectActiveProducts, selectCachedProduct],
  (products, product) =>
    products
      .filter(offer => offer.barcode !== null && offer.barcode === product?.barcode && offer.id !== product.id)
      .sort((a, b) => a.priceVnd - b.priceVnd),
);
