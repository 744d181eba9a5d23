import type { AppThunk } from '../redux/AppThunk';
import { runStorageTask } from './runStorageTask';
import { appendEntries } from './storeEntries';
import { entriesRemoved } from './syncActions';
import { selectRejectedEntries } from './syncSelectors';

export function resendEntry(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runStorageTask(async storage => {
        const rejectedEntry = selectRejectedEntries(getState()).find(entry => entry.id === id);
        if (rejectedEntry) {
          await dispatch(appendEntries(storage, [rejectedEntry]));
        }
      }),
    );
}

/** Only a rejected entry can be discarded: a pending one may already be on the server. */
export function discardEntry(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runStorageTask(async storage => {
        if (selectRejectedEntries(getState()).some(entry => entry.id === id)) {
          await storage.removeEntries([id]);
          dispatch(entriesRemoved([id]));
        }
      }),
    );
}
