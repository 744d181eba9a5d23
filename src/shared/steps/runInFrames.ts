// React Native provides it but has no type for it. Unlike a timer, it does not wait for Android's next display frame.
declare function requestIdleCallback(callback: () => void, options: { timeout: number }): void;

/** Leaves most of a 16 ms frame to touches, rendering and garbage collection. */
const FRAME_BUDGET_MS = 5;
const IDLE_TIMEOUT_MS = 16;

interface RunOptions {
  /** Puts the run before all others. For a result that the screen on top is waiting for. */
  isUrgent?: boolean;
  /** Called in a slice of its own, after the last step. */
  onComplete?: () => void;
}

interface Run extends RunOptions {
  runStep: () => boolean;
  isComplete: boolean;
}

/** Only the first run advances, so that the budgets of several runs never add up. */
let queue: Run[] = [];
let isSliceScheduled = false;

/** Calls `runStep` until it returns false or `FRAME_BUDGET_MS` is used. Returns true in the first case. */
export function runWithinBudget(runStep: () => boolean): boolean {
  const deadlineMs = performance.now() + FRAME_BUDGET_MS;
  while (runStep()) {
    if (performance.now() >= deadlineMs) {
      return false;
    }
  }
  return true;
}

function removeRun(run: Run): void {
  queue = queue.filter(other => other !== run);
}

function scheduleSlice(): void {
  if (!isSliceScheduled) {
    isSliceScheduled = true;
    requestIdleCallback(runSlice, { timeout: IDLE_TIMEOUT_MS });
  }
}

function runSlice(): void {
  isSliceScheduled = false;
  const [run] = queue;
  if (!run) {
    return;
  }
  scheduleSlice();
  try {
    if (run.isComplete) {
      removeRun(run);
      run.onComplete?.();
    } else {
      run.isComplete = runWithinBudget(run.runStep);
    }
  } catch (error) {
    removeRun(run);
    throw error;
  }
}

/**
 * Calls `runStep` until it returns false, in slices of a few milliseconds between which touches and rendering run.
 * Returns a function that cancels the rest.
 */
export function runInFrames(runStep: () => boolean, options: RunOptions = {}): () => void {
  const run: Run = { ...options, runStep, isComplete: false };
  queue = options.isUrgent ? [run, ...queue] : [...queue, run];
  scheduleSlice();
  return () => removeRun(run);
}
