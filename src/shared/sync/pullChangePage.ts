import { getBusinessDate } from '@tiemloc/domain';
import { shallowEqual } from 'react-redux';
import { api, type ChangedRecords } from '../api/generated';
import { oneTimeQuery } from '../api/oneTimeQuery';
import type { AppThunk } from '../redux/AppThunk';
import type { RootState } from '../redux/rootReducer';
import type { Collection, ServerRecord } from './records';
import { runStorageTask } from './runStorageTask';
import { isSaleRecord } from './ShopStorage';
import { selectRecord } from './syncSelectors';
import { entriesRemoved, pagePulled } from './syncSlice';

function listServerRecords(changedRecords: ChangedRecords, includedSequence: number): ServerRecord[] {
  return (Object.keys(changedRecords) as Collection[]).flatMap(collection =>
    (changedRecords[collection] ?? []).map(value => ({ collection, value, includedSequence })),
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

/**
 * Pulls and stores one page, and resolves to whether more pages follow. It must run only after a complete
 * upload: an entry that was sent but not acknowledged might be in the page, and would be counted twice.
 */
export function pullChangePage(shopId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const previousPosition = getState().sync.feedPosition;
    const includedSequence = selectSettledSequence(getState());
    const query = { cursor: previousPosition.cursor, saleCursor: previousPosition.saleCursor };
    const {
      records: changedRecords,
      cursor,
      saleCursor,
      hasMore,
    } = await dispatch(api.endpoints.getChanges.initiate(query, oneTimeQuery)).unwrap();
    const records = listServerRecords(changedRecords, includedSequence);
    const feedPosition = { cursor, saleCursor, isComplete: previousPosition.isComplete || !hasMore };

    await dispatch(
      runStorageTask(async storage => {
        if (!shallowEqual(feedPosition, previousPosition)) {
          await storage.writePage(records, feedPosition);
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
      }, shopId),
    );
    return hasMore;
  };
}
