import type { AppThunk } from '../redux/AppThunk';
import { ShopStorage } from './ShopStorage';

export class ShopClosedError extends Error {
  override name = 'ShopClosedError';
}

/**
 * Runs `task` on the storage of `shopId` after all earlier tasks, so the state that it reads stays valid
 * until it dispatches. Throws if that shop is no longer open, which keeps one account's data out of another's.
 */
export function runStorageTask<Result>(
  task: (storage: ShopStorage) => Promise<Result>,
  shopId?: string,
): AppThunk<Promise<Result>> {
  return (_dispatch, getState, { dependencies, storageQueue }) => {
    const expectedShopId = shopId ?? getState().session.openShopId;
    return storageQueue(() => {
      if (expectedShopId === null || expectedShopId !== getState().session.openShopId) {
        throw new ShopClosedError(`Shop ${expectedShopId} is not open`);
      }
      return task(new ShopStorage(dependencies.openStorage, expectedShopId));
    });
  };
}
