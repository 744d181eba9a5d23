import type { RootState } from '../redux/rootReducer';
import type { SteppedSelector } from '../steps/SteppedSelector';
import type { Steps } from '../steps/Steps';
import { RecordMap, type RecordChanges } from './RecordMap';
import type { Collection, RecordOf, SyncedRecord } from './records';
import { selectVisibleRecords } from './syncSelectors';

const CHUNKS_PER_STEP = 16;

function* listChanges(source: RecordMap, target: RecordMap): Steps<RecordChanges<SyncedRecord>> {
  let { records, changes } = source.advanceTo(target, CHUNKS_PER_STEP);
  while (records !== target) {
    yield;
    const step = records.advanceTo(target, CHUNKS_PER_STEP);
    records = step.records;
    changes = {
      removed: changes.removed.concat(step.changes.removed),
      added: changes.added.concat(step.changes.added),
    };
  }
  return changes;
}

/**
 * Creates a selector that derives a result from a collection, and updates it with only the records that differ from
 * the state of its previous call. `applyChanges` may reuse its argument, which is never passed to it again.
 */
export function createIncrementalSelector<Name extends Collection, Result>(
  collection: Name,
  createEmptyResult: () => Result,
  applyChanges: (result: Result, changes: RecordChanges<RecordOf<Name>>) => Steps<Result>,
): SteppedSelector<Result> {
  let appliedRecords = new RecordMap();
  let result = createEmptyResult();
  /** Runs to its end before the next one starts, also when the records change meanwhile. */
  let update: Steps<void> | undefined;

  function* applyRecords(targetRecords: RecordMap): Steps<void> {
    const changes = yield* listChanges(appliedRecords, targetRecords);
    if (changes.removed.length > 0 || changes.added.length > 0) {
      result = yield* applyChanges(result, changes);
    }
    appliedRecords = targetRecords;
  }

  function advance(state: RootState): boolean {
    const targetRecords = selectVisibleRecords(state, collection);
    if (!appliedRecords.isRelatedTo(targetRecords)) {
      appliedRecords = targetRecords.clear();
      result = createEmptyResult();
      update = undefined;
    }
    if (!update && appliedRecords === targetRecords) {
      return false;
    }
    update ??= applyRecords(targetRecords);
    if (update.next().done) {
      update = undefined;
    }
    return true;
  }

  function selectResult(state: RootState): Result {
    while (advance(state)) {
      // The condition does the work.
    }
    return result;
  }

  return Object.assign(selectResult, { advance });
}
