import { setImmediate } from 'node:timers/promises';

const VALUES_PER_TICK = 250;

/** Like `forEach`, and lets the event loop serve other requests meanwhile. */
export async function forEachBetweenTicks<Value>(
  values: readonly Value[],
  visit: (value: Value) => void,
): Promise<void> {
  for (let offset = 0; offset < values.length; offset += VALUES_PER_TICK) {
    await setImmediate();
    values.slice(offset, offset + VALUES_PER_TICK).forEach(value => visit(value));
  }
}
