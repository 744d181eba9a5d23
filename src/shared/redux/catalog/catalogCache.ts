import type { CatalogOverview, CatalogProduct } from '../../api/generated';
import { runStorageTask, ShopClosedError } from '../../sync/runStorageTask';
import type { AppThunk } from '../AppThunk';
import type { RootState } from '../rootReducer';
import { catalogRestored, overviewCached, productsCached, productsEvicted } from './catalogSlice';
import type { CatalogStorage } from './CatalogStorage';

export const MAX_CACHED_PRODUCTS = 2000;

/** Restores the cache first. A failure is only reported: the owner loses nothing that the server cannot resend. */
function runCacheTask(task?: (storage: CatalogStorage) => Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dependencies }) => {
    try {
      await dispatch(
        runStorageTask(async ({ catalog: storage }) => {
          if (!getState().catalog.isRestored) {
            dispatch(catalogRestored(await storage.load()));
          }
          await task?.(storage);
        }),
      );
    } catch (error) {
      if (!(error instanceof ShopClosedError)) {
        dependencies.crashReporter.report(error);
      }
    }
  };
}

/** The least recently fetched products go first. */
function selectExcessProductIds(state: RootState): string[] {
  return Object.values(state.catalog.entriesById)
    .sort((a, b) => b.fetchedAtMs - a.fetchedAtMs)
    .slice(MAX_CACHED_PRODUCTS)
    .map(entry => entry.product.id);
}

export function restoreCatalog(): AppThunk<Promise<void>> {
  return runCacheTask();
}

export function cacheOverview(overview: CatalogOverview): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runCacheTask(async storage => {
        dispatch(overviewCached(overview));
        await storage.writeOverview(overview);
      }),
    );
}

export function cacheProducts(products: readonly CatalogProduct[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { dependencies }) =>
    dispatch(
      runCacheTask(async storage => {
        const fetchedAtMs = dependencies.clock.now().getTime();
        const entries = products.map(product => ({ product, fetchedAtMs }));
        dispatch(productsCached(entries));
        const excessIds = selectExcessProductIds(getState());
        dispatch(productsEvicted(excessIds));
        await storage.removeProducts(excessIds);
        await storage.writeProducts(entries);
      }),
    );
}
