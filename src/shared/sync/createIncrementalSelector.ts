import type { RootState } from '../redux/rootReducer';
import { RecordMap, type RecordChanges } from './RecordMap';
import type { Collection, RecordOf } from './records';
import { selectVisibleRecords } from './syncSelectors';

export interface IncrementalSelector<Result> {
  (state: RootState): Result;
  /** Does a small part of the work that the next call would do. Returns false when none was left. */
  advance: (state: RootState) => boolean;
}

/**
 * Creates a selector that derives a result from a collection, and updates it with only the records that differ from
 * the state of its previous call. `applyChanges` may reuse its argument, which is never passed to it again.
 */
export function createIncrementalSelector<Name extends Collection, Result>(
  collection: Name,
  createEmptyResult: () => Result,
  applyChanges: (result: Result, changes: RecordChanges<RecordOf<Name>>) => Result,
): IncrementalSelector<Result> {
  let appliedRecords = new RecordMap();
  let result = createEmptyResult();

  function applyChunks(state: RootState, maxChunkCount: number): boolean {
    const targetRecords = selectVisibleRecords(state, collection);
    if (appliedRecords === targetRecords) {
      return false;
    }
    if (!appliedRecords.isRelatedTo(targetRecords)) {
      appliedRecords = targetRecords.clear();
      result = createEmptyResult();
    }
    const { records, changes } = appliedRecords.advanceTo(targetRecords, maxChunkCount);
    if (changes.removed.length > 0 || changes.added.length > 0) {
      result = applyChanges(result, changes);
    }
    appliedRecords = records;
    return true;
  }

  function selectResult(state: RootState): Result {
    applyChunks(state, Infinity);
    return result;
  }

  return Object.assign(selectResult, { advance: (state: RootState) => applyChunks(state, 1) });
}
