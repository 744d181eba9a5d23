// The recovery from a restore of the server's database; see docs/sync.md. Each step runs inside a storage task.
import type { AppThunk } from '../../redux/AppThunk';
import { getOpenShop } from '../../redux/shop/shopSelectors';
import { appendEntries, storeEntries } from '../storeEntries';
import { createRecordKey, type ServerRecord } from '../records';
import type { ShopStorage } from '../ShopStorage';
import { pagePulled, recordsRemoved } from '../syncActions';
import type { FeedPosition } from '../FeedPosition';
import { createReplayEntry, listLostRecordOperations, listLostRemovalOperations } from './recoveryOperations';

function storeFeedPosition(storage: ShopStorage, feedPosition: FeedPosition): AppThunk<Promise<void>> {
  return async dispatch => {
    await storage.records.writePage([], feedPosition);
    dispatch(pagePulled({ records: [], feedPosition }));
  };
}

/** Rewinds the feed. Acknowledged entries upload again, because the server may have lost them before any pull. */
export function startRecovery(storage: ShopStorage, restoreId: string | undefined): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { outbox, feedPosition } = getState().sync;
    const shop = getOpenShop(getState());
    const replayEntries = outbox
      .filter(entry => entry.status === 'acknowledged')
      .map(entry => createReplayEntry(entry, shop));
    await dispatch(storeEntries(storage, replayEntries));
    await dispatch(
      storeFeedPosition(storage, { ...feedPosition, cursor: 0, saleCursor: 0, restoreId, isRecovering: true }),
    );
  };
}

/** Queues the voids and deletions that `pageRecords` lack. It must run before they overwrite the device's copies. */
export function queueLostRemovals(storage: ShopStorage, pageRecords: readonly ServerRecord[]): AppThunk<Promise<void>> {
  return async dispatch => {
    const deviceCopies = await storage.records.readCopies(pageRecords);
    const copiesByKey = new Map(deviceCopies.map(copy => [createRecordKey(copy.collection, copy.value.id), copy]));
    const operations = pageRecords.flatMap(record => {
      const deviceCopy = copiesByKey.get(createRecordKey(record.collection, record.value.id));
      return deviceCopy ? listLostRemovalOperations(deviceCopy, record) : [];
    });
    await dispatch(appendEntries(storage, operations));
  };
}

/** Runs at the end of the feed, when the server lacks every record that the feed has not returned again. */
export function finishRecovery(storage: ShopStorage): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { outbox, feedPosition } = getState().sync;
    const lostRecords = await storage.records.filter(record => record.restoreId !== feedPosition.restoreId);
    // These entries may refer to a lost record, so they must follow its upload.
    const dependentEntries = outbox.filter(
      ({ status, rejection }) => status === 'pending' || rejection?.code === 'not_found',
    );
    const operations = listLostRecordOperations(lostRecords, getOpenShop(getState()));
    await dispatch(appendEntries(storage, [...operations, ...dependentEntries]));
    await storage.records.remove(lostRecords);
    dispatch(recordsRemoved(lostRecords));
    await dispatch(storeFeedPosition(storage, { ...feedPosition, isRecovering: false }));
  };
}
