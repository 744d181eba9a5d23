import type { SteppedSelector } from '../steps/SteppedSelector';
import { visitInSteps } from '../steps/Steps';
import { createIncrementalSelector } from './createIncrementalSelector';
import type { Collection, RecordOf } from './records';

const RECORDS_PER_STEP = 128;

export interface RecordGroups<Value> {
  /** Has no empty groups. The map is updated in place, so read it at once; a group's array never changes. */
  byKey: ReadonlyMap<string, readonly Value[]>;
}

/**
 * Creates a selector of a collection's records by the keys that `listKeys` gives each. The result is a new object
 * after every change, while a group keeps its identity until one of its own records changes.
 */
export function createGroupsSelector<Name extends Collection>(
  collection: Name,
  listKeys: (record: RecordOf<Name>) => string[],
): SteppedSelector<RecordGroups<RecordOf<Name>>> {
  return createIncrementalSelector(
    collection,
    () => ({ byKey: new Map<string, RecordOf<Name>[]>() }),
    function* ({ byKey }, { removed, added }) {
      function removeRecord(record: RecordOf<Name>): void {
        for (const key of listKeys(record)) {
          const group = byKey.get(key)?.filter(other => other !== record) ?? [];
          if (group.length > 0) {
            byKey.set(key, group);
          } else {
            byKey.delete(key);
          }
        }
      }

      function addRecord(record: RecordOf<Name>): void {
        for (const key of listKeys(record)) {
          const group = byKey.get(key);
          // `listKeys` may repeat a key.
          if (group?.at(-1) !== record) {
            byKey.set(key, group?.concat([record]) ?? [record]);
          }
        }
      }

      yield* visitInSteps(removed, RECORDS_PER_STEP, records => records.forEach(removeRecord));
      yield* visitInSteps(added, RECORDS_PER_STEP, records => records.forEach(addRecord));
      return { byKey };
    },
  );
}
