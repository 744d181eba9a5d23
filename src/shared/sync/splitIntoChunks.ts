/** Stays below AsyncStorage's limit of 999 keys per call. */
const KEYS_PER_CALL = 900;

/** Splits `values`, of one storage key each, into chunks that fit into one storage call. */
export function splitIntoChunks<Value>(values: readonly Value[]): Value[][] {
  return Array.from({ length: Math.ceil(values.length / KEYS_PER_CALL) }, (_, index) =>
    values.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );
}
