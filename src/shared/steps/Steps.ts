/** A calculation that pauses at each `yield`. A step should take about a millisecond. */
export type Steps<Result> = Generator<void, Result, void>;

/** Passes `values` to `visitBatch` in order, `batchSize` of them in each step. */
export function* visitInSteps<Value>(
  values: readonly Value[],
  batchSize: number,
  visitBatch: (batch: Value[]) => void,
): Steps<void> {
  for (let startIndex = 0; startIndex < values.length; startIndex += batchSize) {
    if (startIndex > 0) {
      yield;
    }
    visitBatch(values.slice(startIndex, startIndex + batchSize));
  }
}
