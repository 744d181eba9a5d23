import type { AppStore } from '../redux/createStore';
import { runInFrames, runWithinBudget } from './runInFrames';
import type { SteppedSelector } from './SteppedSelector';

export interface DeferredSelection<Result> {
  /** The latest complete result. Undefined until the first one. */
  getResult: () => Result | undefined;
  /** Keeps the result up to date until the returned function is called. */
  subscribe: (onChange: () => void) => () => void;
}

/** Reads `selector` without blocking: at once when its pending work fits into part of a frame, and otherwise later. */
export function createDeferredSelection<Result>(
  store: Pick<AppStore, 'getState' | 'subscribe'>,
  selector: SteppedSelector<Result>,
): DeferredSelection<Result> {
  const runStep = (): boolean => selector.advance(store.getState());
  let result: Result | undefined;
  let isPending = false;

  function updateResult(): void {
    isPending = !runWithinBudget(runStep);
    if (!isPending) {
      result = selector(store.getState());
    }
  }

  function subscribe(onChange: () => void): () => void {
    let cancelRun: (() => void) | undefined;

    function refreshResult(): void {
      updateResult();
      scheduleRefresh();
      onChange();
    }

    function scheduleRefresh(): void {
      cancelRun = isPending ? runInFrames(runStep, { isUrgent: true, onComplete: refreshResult }) : undefined;
    }

    // The state may have changed since the last update. Pending work reads the latest state in each step.
    if (isPending) {
      scheduleRefresh();
    } else {
      refreshResult();
    }
    const unsubscribe = store.subscribe(() => {
      if (!isPending) {
        refreshResult();
      }
    });
    return () => {
      unsubscribe();
      cancelRun?.();
    };
  }

  updateResult();
  return { getResult: () => result, subscribe };
}
