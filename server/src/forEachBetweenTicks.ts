import { TickBudget } from './TickBudget';

/** Like `forEach`, and lets the event loop serve other requests meanwhile. */
export async function forEachBetweenTicks<Value>(
  values: Iterable<Value>,
  visit: (value: Value) => void,
): Promise<void> {
  const budget = new TickBudget();
  for (const value of values) {
    visit(value);
    if (budget.isSpent) {
      await budget.waitForNextTick();
    }
  }
}
