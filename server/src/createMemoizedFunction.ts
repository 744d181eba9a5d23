/** Returns a function that calls `create` once for each `key` object, and keeps the result as long as that object. */
export function createMemoizedFunction<Key extends object, Result>(create: (key: Key) => Result): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return key => {
    const result = results.get(key) ?? create(key);
    results.set(key, result);
    return result;
  };
}
