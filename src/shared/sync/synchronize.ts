import { isRequestError } from '../api/RequestError';
import type { AppThunk } from '../redux/AppThunk';
import { pullChangePage } from './pullChangePage';
import { ShopClosedError } from './runStorageTask';
import { uploadOutboxEntries } from './uploadOutboxEntries';

/** One attempt, which never throws. Only the sync scheduler dispatches it; everything else uses `synchronize`. */
export function runSyncCycle(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { dependencies }) => {
    const { openShopId, isExpired } = getState().session;
    if (openShopId === null || isExpired) {
      return false;
    }
    try {
      // Uploading between pages keeps a long first download from delaying new sales.
      do {
        await dispatch(uploadOutboxEntries(openShopId));
      } while (await dispatch(pullChangePage(openShopId)));
      return true;
    } catch (error) {
      if (!isRequestError(error) && !(error instanceof ShopClosedError)) {
        dependencies.crashReporter.report(error);
      }
      return false;
    }
  };
}

/**
 * Uploads the outbox, then pulls the change feed, and resolves to whether both completed. Dispatch it before
 * a request that depends on local changes, and after a request that changes synced records.
 */
export function synchronize(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler.run();
}
