import { setImmediate } from 'node:timers/promises';

const TICK_BUDGET_MS = 5;

/** Lets the event loop serve other requests during a long calculation. */
export class TickBudget {
  private deadlineMs = performance.now() + TICK_BUDGET_MS;

  get isSpent(): boolean {
    return performance.now() > this.deadlineMs;
  }

  async waitForNextTick(): Promise<void> {
    await setImmediate();
    this.deadlineMs = performance.now() + TICK_BUDGET_MS;
  }
}
