import type { CatalogProduct } from '../../../src/shared/api/generated';
import { getProductSearchText } from '../../../src/shared/redux/catalog/catalogSelectors';
import { createSearchIndex } from '../../../src/shared/search/createSearchIndex';
import type { InMemoryServer } from '../InMemoryServer';
import { HttpError, type Handlers } from '../types';

const PAGE_SIZE = 20;

function listActiveProducts(server: InMemoryServer): CatalogProduct[] {
  return [...server.catalogProducts.values()]
    .filter(product => product.active)
    .sort((a, b) => b.popularity - a.popularity);
}

function listOffers(server: InMemoryServer, barcode: string | null): CatalogProduct[] {
  return listActiveProducts(server)
    .filter(product => barcode !== null && product.barcode === barcode)
    .sort((a, b) => a.priceVnd - b.priceVnd);
}

export const catalogHandlers = {
  searchCatalog({ q = '', category, cursor }, { server }) {
    const offers = listOffers(server, q);
    const products = (offers.length > 0 ? offers : listActiveProducts(server)).filter(
      product => !category || product.category === category,
    );
    const matches = createSearchIndex(products, getProductSearchText).search(q);
    const endIndex = Number(cursor ?? 0) + PAGE_SIZE;
    return {
      products: matches.slice(endIndex - PAGE_SIZE, endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  },

  getCatalogOverview(_args, { server }) {
    const products = listActiveProducts(server);
    return {
      categories: [...new Set(products.map(product => product.category))].map(name => ({ name, imageUrl: null })),
      supplierCount: new Set(products.map(product => product.supplierId)).size,
    };
  },

  getCatalogProduct({ id }, { server }) {
    const product = server.catalogProducts.get(id);
    if (!product) {
      throw new HttpError(404, 'not_found');
    }
    return { product, otherOffers: listOffers(server, product.barcode).filter(offer => offer.id !== id) };
  },
} satisfies Handlers;
