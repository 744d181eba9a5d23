// These functions join slices, because a `splice` for each element would move the rest of the list each time.

/** `indexes` must ascend. */
export function removeElements<Value>(list: readonly Value[], indexes: number[]): Value[] {
  const slices = indexes.map((index, ordinal) => list.slice(index + 1, indexes[ordinal + 1]));
  return list.slice(0, indexes[0]).concat(...slices);
}

/** Inserts each of `values` before the element at its index in `indexes`, which must not descend. */
export function insertElements<Value>(list: readonly Value[], indexes: number[], values: Value[]): Value[] {
  const slices = values.flatMap((value, ordinal) => [[value], list.slice(indexes[ordinal], indexes[ordinal + 1])]);
  return list.slice(0, indexes[0]).concat(...slices);
}
