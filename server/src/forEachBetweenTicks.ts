import { setImmediate } from 'node:timers/promises';

const TICK_BUDGET_MS = 5;

/** Like `forEach`, and lets the event loop serve other requests meanwhile. */
export async function forEachBetweenTicks<Value>(
  values: Iterable<Value>,
  visit: (value: Value) => void,
): Promise<void> {
  let deadlineMs = performance.now() + TICK_BUDGET_MS;
  for (const value of values) {
    visit(value);
    if (performance.now() > deadlineMs) {
      await setImmediate();
      deadlineMs = performance.now() + TICK_BUDGET_MS;
    }
  }
}
