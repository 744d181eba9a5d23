import { api } from '../../api/generated';
import { ShopStorage } from '../../sync/ShopStorage';
import { synchronize } from '../../sync/synchronize';
import { selectUnsyncedEntries } from '../../sync/syncSelectors';
import type { AppThunk } from '../AppThunk';
import { ACCOUNT_KEY } from './Account';
import { signedOut } from './sessionActions';

/** Syncs, then resolves to the number of entries that the server has still not accepted. */
export function countUnsyncedAfterSync(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    await dispatch(synchronize());
    return selectUnsyncedEntries(getState()).length;
  };
}

/** Removes the account, its tokens and its shop's data from the device. */
export function removeLocalAccount(): AppThunk<Promise<void>> {
  return (dispatch, getState, { dependencies, appStorage, apiClient, storageQueue }) =>
    storageQueue(async () => {
      const { openShopId } = getState().session;
      await appStorage.remove([ACCOUNT_KEY]);
      apiClient.setCredentials(null);
      dispatch(signedOut());
      dispatch(api.util.resetApiState());
      await dependencies.tokenStorage.clear();
      if (openShopId !== null) {
        await new ShopStorage(dependencies.openStorage, openShopId).clear();
      }
    });
}

/** Resolves to the number of unsynced entries. Unless that is 0, the user stays signed in. */
export function signOut(): AppThunk<Promise<number>> {
  return async dispatch => {
    const unsyncedCount = await dispatch(countUnsyncedAfterSync());
    if (unsyncedCount === 0) {
      // The result is ignored: signing out works offline, and the server expires an idle session.
      await dispatch(api.endpoints.signOut.initiate(undefined, { track: false }));
      await dispatch(removeLocalAccount());
    }
    return unsyncedCount;
  };
}
