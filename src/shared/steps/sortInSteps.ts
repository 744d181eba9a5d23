import { visitInSteps, type Steps } from './Steps';

const SORTED_VALUES_PER_STEP = 256;
const MERGED_VALUES_PER_STEP = 2048;

export interface SortOrder<Value, Key> {
  /** A sort calls it once for each value, in the order of the input. */
  getKey: (value: Value) => Key;
  compareKeys: (first: Key, second: Key) => number;
}

interface SortEntry<Value, Key> {
  value: Value;
  key: Key;
}

export function createSortedEntries<Value, Key>(
  values: readonly Value[],
  { getKey, compareKeys }: SortOrder<Value, Key>,
): SortEntry<Value, Key>[] {
  return values.map(value => ({ value, key: getKey(value) })).sort((a, b) => compareKeys(a.key, b.key));
}

function* mergeEntries<Value, Key>(
  leftEntries: SortEntry<Value, Key>[],
  rightEntries: SortEntry<Value, Key>[],
  { compareKeys }: SortOrder<Value, Key>,
): Steps<SortEntry<Value, Key>[]> {
  const entries: SortEntry<Value, Key>[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  let left = leftEntries[0];
  let right = rightEntries[0];
  while (left && right) {
    yield;
    const endIndex = entries.length + MERGED_VALUES_PER_STEP;
    for (let index = entries.length; left && right && index < endIndex; index++) {
      if (compareKeys(left.key, right.key) <= 0) {
        entries[index] = left;
        left = leftEntries[++leftIndex];
      } else {
        entries[index] = right;
        right = rightEntries[++rightIndex];
      }
    }
  }
  return entries.concat(leftEntries.slice(leftIndex), rightEntries.slice(rightIndex));
}

function* sortEntries<Value, Key>(
  values: readonly Value[],
  order: SortOrder<Value, Key>,
): Steps<SortEntry<Value, Key>[]> {
  if (values.length <= SORTED_VALUES_PER_STEP) {
    return createSortedEntries(values, order);
  }
  const middleIndex = Math.floor(values.length / 2);
  const leftEntries = yield* sortEntries(values.slice(0, middleIndex), order);
  yield;
  const rightEntries = yield* sortEntries(values.slice(middleIndex), order);
  return yield* mergeEntries(leftEntries, rightEntries, order);
}

/** A stable merge sort that returns a sorted copy. */
export function* sortInSteps<Value, Key>(values: readonly Value[], order: SortOrder<Value, Key>): Steps<Value[]> {
  const entries = yield* sortEntries(values, order);
  const sortedValues: Value[] = [];
  yield* visitInSteps(entries, MERGED_VALUES_PER_STEP, batch => sortedValues.push(...batch.map(entry => entry.value)));
  return sortedValues;
}
