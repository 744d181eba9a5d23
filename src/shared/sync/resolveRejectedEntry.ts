import type { AppThunk } from '../redux/AppThunk';
import type { OutboxEntry } from './OutboxEntry';
import { runStorageTask } from './runStorageTask';
import { selectRejectedEntries } from './syncSelectors';
import { entriesRemoved, entriesUpdated } from './syncSlice';

export function resendEntry(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runStorageTask(async storage => {
        const rejectedEntry = selectRejectedEntries(getState()).find(entry => entry.id === id);
        if (rejectedEntry) {
          const entry: OutboxEntry = {
            ...rejectedEntry,
            status: 'pending',
            rejection: undefined,
            sequence: getState().sync.lastSequence + 1,
          };
          await storage.writeNewEntry(entry);
          dispatch(entriesUpdated([entry]));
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
