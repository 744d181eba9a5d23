import { downloadFile } from '../../api/downloadFile';
import { api } from '../../api/generated';
import type { AppThunk } from '../AppThunk';
import { selectToday } from '../device/deviceSlice';
import { countUnsyncedAfterSync, removeLocalAccount } from '../session/signOut';

/** Years of sales take longer than an ordinary request to compress and download. */
const EXPORT_TIMEOUT_MS = 5 * 60_000;

/** Resolves to the number of unsynced entries, which the export lacks. */
export function shareAccountExport(): AppThunk<Promise<number>> {
  return async (dispatch, getState, { dependencies }) => {
    const unsyncedCount = await dispatch(countUnsyncedAfterSync());
    const fileName = `tiem-loc-${selectToday(getState())}.zip`;
    const file = await dispatch(downloadFile(fileName, '/account/export', undefined, EXPORT_TIMEOUT_MS));
    await dependencies.fileSharing.shareFile(file);
    return unsyncedCount;
  };
}

/** Resolves to the number of unsynced entries. Unless that is 0, nothing is requested. */
export function requestAccountDeletion(): AppThunk<Promise<number>> {
  return async dispatch => {
    const unsyncedCount = await dispatch(countUnsyncedAfterSync());
    if (unsyncedCount === 0) {
      await dispatch(api.endpoints.requestAccountDeletion.initiate(undefined, { track: false })).unwrap();
      await dispatch(removeLocalAccount());
    }
    return unsyncedCount;
  };
}
