import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../redux/rootReducer';
import type { OutboxEntry } from './OutboxEntry';
import { RecordMap } from './RecordMap';
import { createRecordKey, type Collection, type RecordOf, type SyncedRecord } from './records';

export type SyncStatus = 'synced' | 'pending' | 'rejected';

/** Returns the record as the owner should see it: the server's copy with this device's changes applied. */
export function selectRecord<Name extends Collection>(
  state: RootState,
  collection: Name,
  id: string,
): RecordOf<Name> | undefined {
  const { overlay, serverRecords } = state.sync;
  return overlay[collection]?.[id] ?? serverRecords[collection]?.get(id)?.value;
}

const mergeOverlay = weakMapMemoize(
  (collection: Collection, serverRecords: RecordMap = new RecordMap(), overlay: Record<string, SyncedRecord> = {}) =>
    serverRecords.merge(Object.values(overlay).map(value => ({ collection, value, includedSequence: 0 }))),
);

/** A whole collection with the values that `selectRecord` returns. */
export function selectVisibleRecords({ sync }: RootState, collection: Collection): RecordMap {
  return mergeOverlay(collection, sync.serverRecords[collection], sync.overlay[collection]);
}

/** Creates a memoized selector of all records in a collection, in no particular order. */
export function createCollectionSelector<Name extends Collection>(
  collection: Name,
): (state: RootState) => RecordOf<Name>[] {
  return createSelector(
    [(state: RootState) => selectVisibleRecords(state, collection)],
    records => records.listValues() as RecordOf<Name>[],
  );
}

const selectOutbox = (state: RootState): OutboxEntry[] => state.sync.outbox;

/** The entries that the server has not accepted: pending and rejected ones. */
export const selectUnsyncedEntries = createSelector([selectOutbox], outbox =>
  outbox.filter(entry => entry.status !== 'acknowledged'),
);

export const selectRejectedEntries = createSelector([selectOutbox], outbox =>
  outbox.filter(entry => entry.status === 'rejected'),
);

const selectStatusesByRecordKey = createSelector([selectUnsyncedEntries], entries => {
  const statuses = new Map<string, SyncStatus>();
  for (const { patches, status } of entries) {
    const key = createRecordKey(patches[0].collection, patches[0].id);
    statuses.set(key, status === 'rejected' || statuses.get(key) === 'rejected' ? 'rejected' : 'pending');
  }
  return statuses;
});

export function selectSyncStatus(state: RootState, collection: Collection, id: string): SyncStatus {
  return selectStatusesByRecordKey(state).get(createRecordKey(collection, id)) ?? 'synced';
}

/** False while a new device is still downloading the shop, when an empty list may not be empty. */
export function selectHasCompletedFirstSync(state: RootState): boolean {
  return state.sync.feedPosition.isComplete;
}

/** False for the moment after start-up in which the stored debt entries are still being read. */
export function selectHasLoadedDebtEntries(state: RootState): boolean {
  return state.sync.hasLoadedDebtEntries;
}
