import { getBusinessDate } from '@tiemloc/domain';
import { shallowEqual } from 'react-redux';
import type { ChangePage, GetChangesApiArg } from '../api/generated';
import { sendUncachedRequest } from '../api/sendUncachedRequest';
import type { AppThunk } from '../redux/AppThunk';
import type { RootState } from '../redux/rootReducer';
import { isSaleRecord, type Collection, type ServerRecord } from './records';
import { finishRecovery, queueLostRemovals, startRecovery } from './recovery/recoverySteps';
import { runStorageTask } from './runStorageTask';
import type { ShopStorage } from './ShopStorage';
import { entriesRemoved, pagePulled } from './syncActions';
import { selectRecord } from './syncSelectors';

function listServerRecords({ records, restoreId }: ChangePage, includedSequence: number): ServerRecord[] {
  return (Object.keys(records) as Collection[]).flatMap(collection =>
    (records[collection] ?? []).map(value => ({ collection, value, includedSequence, restoreId })),
  );
}

/** A sale stays out of memory unless a screen may be showing it. */
function belongsInMemory(state: RootState, record: ServerRecord): boolean {
  return (
    !isSaleRecord(record) ||
    state.sync.loadedSaleDates.includes(getBusinessDate(record.value.createdAt)) ||
    selectRecord(state, 'sales', record.value.id) !== undefined
  );
}

/** The highest sequence below which the server has accepted or rejected every entry. */
function selectSettledSequence({ sync }: RootState): number {
  const firstPendingEntry = sync.outbox.find(entry => entry.status === 'pending');
  return firstPendingEntry ? firstPendingEntry.sequence - 1 : sync.lastSequence;
}

function storePage(storage: ShopStorage, page: ChangePage, records: ServerRecord[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousPosition = getState().sync.feedPosition;
    const { cursor, saleCursor, hasMore } = page;
    const feedPosition = {
      ...previousPosition,
      cursor,
      saleCursor,
      isComplete: previousPosition.isComplete || !hasMore,
    };
    if (!shallowEqual(feedPosition, previousPosition)) {
      await storage.records.writePage(records, feedPosition);
      const state = getState();
      dispatch(pagePulled({ records: records.filter(record => belongsInMemory(state, record)), feedPosition }));
    }
    const acknowledgedIds = getState()
      .sync.outbox.filter(entry => entry.status === 'acknowledged')
      .map(entry => entry.id);
    if (!hasMore && acknowledgedIds.length > 0) {
      await storage.removeEntries(acknowledgedIds);
      dispatch(entriesRemoved(acknowledgedIds));
    }
  };
}

/**
 * Pulls and stores one page, and resolves to whether the cycle must continue. It must run only after a complete
 * upload: an entry that was sent but not acknowledged might be in the page, and would be counted twice.
 */
export function pullChangePage(shopId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { cursor, saleCursor, restoreId, isRecovering } = getState().sync.feedPosition;
    const includedSequence = selectSettledSequence(getState());
    const params: GetChangesApiArg = { cursor, saleCursor };
    const page = await dispatch(sendUncachedRequest<ChangePage>({ url: '/changes', params }));
    const records = listServerRecords(page, includedSequence);

    return dispatch(
      runStorageTask(async storage => {
        if (page.restoreId !== restoreId) {
          await dispatch(startRecovery(storage, page.restoreId));
          return true;
        }
        if (!isRecovering) {
          await dispatch(storePage(storage, page, records));
          return page.hasMore;
        }
        await dispatch(queueLostRemovals(storage, records));
        await dispatch(storePage(storage, page, records));
        if (!page.hasMore) {
          await dispatch(finishRecovery(storage));
        }
        return true;
      }, shopId),
    );
  };
}
