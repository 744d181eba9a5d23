import { createIncrementalSelector, type IncrementalSelector } from './createIncrementalSelector';
import type { Collection, RecordOf } from './records';

/** Creates a selector of the sum of `getAddend`, an integer, for each key. A key that has lost its records stays, with 0. */
export function createSumsSelector<Name extends Collection, Key>(
  collection: Name,
  getKey: (record: RecordOf<Name>) => Key,
  getAddend: (record: RecordOf<Name>) => number,
): IncrementalSelector<ReadonlyMap<Key, number>> {
  return createIncrementalSelector(
    collection,
    (): ReadonlyMap<Key, number> => new Map(),
    (previousSums, { removed, added }) => {
      const sums = new Map(previousSums);

      function addRecord(record: RecordOf<Name>, sign: 1 | -1): void {
        const key = getKey(record);
        sums.set(key, (sums.get(key) ?? 0) + sign * getAddend(record));
      }

      removed.forEach(record => addRecord(record, -1));
      added.forEach(record => addRecord(record, 1));
      return sums;
    },
  );
}
