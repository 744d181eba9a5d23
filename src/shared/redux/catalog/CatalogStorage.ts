import type { CatalogOverview, CatalogProduct } from '../../api/generated';
import type { JsonStorage } from '../../sync/JsonStorage';

const OVERVIEW_KEY = 'overview';
const PRODUCT_PREFIX = 'product/';

export interface CachedProduct {
  product: CatalogProduct;
  /** When the server last returned the product. */
  fetchedAtMs: number;
}

export interface CatalogSnapshot {
  overview: CatalogOverview | undefined;
  entries: CachedProduct[];
}

/** The offline copy of the catalog. It has its own database, so that start-up never lists its keys. */
export class CatalogStorage {
  constructor(private readonly storage: JsonStorage) {}

  async load(): Promise<CatalogSnapshot> {
    const productKeys = (await this.storage.listKeys()).filter(key => key.startsWith(PRODUCT_PREFIX));
    return {
      overview: await this.storage.read<CatalogOverview>(OVERVIEW_KEY),
      entries: [...(await this.storage.readMany<CachedProduct>(productKeys)).values()],
    };
  }

  writeOverview(overview: CatalogOverview): Promise<void> {
    return this.storage.write({ [OVERVIEW_KEY]: overview });
  }

  writeProducts(entries: readonly CachedProduct[]): Promise<void> {
    return this.storage.write(Object.fromEntries(entries.map(entry => [PRODUCT_PREFIX + entry.product.id, entry])));
  }

  removeProducts(ids: readonly string[]): Promise<void> {
    return this.storage.remove(ids.map(id => PRODUCT_PREFIX + id));
  }

  clear(): Promise<void> {
    return this.storage.clear();
  }
}
