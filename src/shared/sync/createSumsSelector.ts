import type { SteppedSelector } from '../steps/SteppedSelector';
import { visitInSteps } from '../steps/Steps';
import { createIncrementalSelector } from './createIncrementalSelector';
import type { Collection, RecordOf } from './records';

const RECORDS_PER_STEP = 2048;

/** Creates a selector of the sum of `getAddend`, an integer, for each key. A key that has lost its records stays, with 0. */
export function createSumsSelector<Name extends Collection, Key>(
  collection: Name,
  getKey: (record: RecordOf<Name>) => Key,
  getAddend: (record: RecordOf<Name>) => number,
): SteppedSelector<ReadonlyMap<Key, number>> {
  return createIncrementalSelector(
    collection,
    (): ReadonlyMap<Key, number> => new Map(),
    function* (previousSums, { removed, added }) {
      const sums = new Map(previousSums);

      function addRecord(record: RecordOf<Name>, sign: 1 | -1): void {
        const key = getKey(record);
        sums.set(key, (sums.get(key) ?? 0) + sign * getAddend(record));
      }

      yield* visitInSteps(removed, RECORDS_PER_STEP, records => records.forEach(record => addRecord(record, -1)));
      yield* visitInSteps(added, RECORDS_PER_STEP, records => records.forEach(record => addRecord(record, 1)));
      return sums;
    },
  );
}
