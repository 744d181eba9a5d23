/** Leaves most of a 16 ms frame to touches and rendering. */
const FRAME_BUDGET_MS = 5;

/** Calls `runStep` until it returns false, a few milliseconds at a time. Returns a function that cancels the rest. */
export function runInFrames(runStep: () => boolean): () => void {
  let timer = setTimeout(runSteps, 0);

  function runSteps(): void {
    const deadlineMs = performance.now() + FRAME_BUDGET_MS;
    while (runStep()) {
      if (performance.now() >= deadlineMs) {
        timer = setTimeout(runSteps, 0);
        return;
      }
    }
  }

  return () => clearTimeout(timer);
}
