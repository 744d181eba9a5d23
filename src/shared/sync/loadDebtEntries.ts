import type { AppThunk } from '../redux/AppThunk';
import { startupFailed } from '../redux/session/sessionActions';
import { runStorageTask, ShopClosedError } from './runStorageTask';
import { splitIntoChunks } from './splitIntoChunks';
import { debtEntriesLoaded } from './syncActions';

/**
 * Reads the debt entries, which are most of an old shop's records, after the shop has opened. Each chunk is a storage
 * task of its own: a sale waits for one chunk at most, and no chunk overwrites a newer copy from a pull.
 */
export function loadDebtEntries(shopId: string, storageKeys: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dependencies }) => {
    const chunks = splitIntoChunks(storageKeys);
    try {
      for (const chunk of chunks) {
        await dispatch(
          runStorageTask(async storage => {
            const records = await storage.records.read(chunk);
            dispatch(debtEntriesLoaded({ records, isComplete: chunk === chunks.at(-1) }));
          }, shopId),
        );
      }
    } catch (error) {
      if (!(error instanceof ShopClosedError)) {
        dependencies.crashReporter.report(error);
        dispatch(startupFailed('unreadable'));
      }
    }
  };
}
