import { createIncrementalSelector, type IncrementalSelector } from './createIncrementalSelector';
import type { Collection, RecordOf } from './records';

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
): IncrementalSelector<RecordGroups<RecordOf<Name>>> {
  return createIncrementalSelector(
    collection,
    () => ({ byKey: new Map<string, RecordOf<Name>[]>() }),
    ({ byKey }, { removed, added }) => {
      for (const record of removed) {
        for (const key of listKeys(record)) {
          const group = byKey.get(key)?.filter(other => other !== record) ?? [];
          if (group.length > 0) {
            byKey.set(key, group);
          } else {
            byKey.delete(key);
          }
        }
      }
      for (const record of added) {
        for (const key of listKeys(record)) {
          const group = byKey.get(key);
          // `listKeys` may repeat a key.
          if (group?.at(-1) !== record) {
            byKey.set(key, group?.concat([record]) ?? [record]);
          }
        }
      }
      return { byKey };
    },
  );
}
