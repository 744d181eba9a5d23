const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. `random` is in [0, 1). */
export function calculateRetryDelayMs(failureCount: number, random: number): number {
  const ceilingMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + random)) / 2;
}

export interface RetryScheduler {
  /** Runs the task now, or once more after the current run. Resolves to whether that run succeeded. */
  run(): Promise<boolean>;
  /** Turns retries on, and returns the function that turns them off. */
  enableRetries(): () => void;
}

/** Never runs `task` concurrently with itself, and retries a failed run without limit. */
export function createRetryScheduler(task: () => Promise<boolean>): RetryScheduler {
  let currentRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<boolean> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let areRetriesEnabled = false;
  let failureCount = 0;

  async function startQueuedRun(): Promise<boolean> {
    queuedRun = null;
    clearTimeout(retryTimer);
    const hasSucceeded = await task();
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    if (!hasSucceeded && areRetriesEnabled) {
      retryTimer = setTimeout(() => void run(), calculateRetryDelayMs(failureCount, Math.random()));
    }
    return hasSucceeded;
  }

  function run(): Promise<boolean> {
    if (queuedRun === null) {
      queuedRun = currentRun.then(startQueuedRun);
      currentRun = queuedRun;
    }
    return queuedRun;
  }

  function enableRetries(): () => void {
    areRetriesEnabled = true;
    return () => {
      areRetriesEnabled = false;
      clearTimeout(retryTimer);
    };
  }

  return { run, enableRetries };
}
