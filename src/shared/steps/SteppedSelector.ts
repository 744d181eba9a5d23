import type { RootState } from '../redux/rootReducer';

/** Does a small part of a selector's pending work. Returns false when none was left. */
export type Advance = (state: RootState) => boolean;

/** A call finishes the pending work at once. Screens read it with `useDeferredSelector`, which does not. */
export interface SteppedSelector<Result> {
  (state: RootState): Result;
  advance: Advance;
}

/** `select` must be fast once each of `advances` returns false. They run in their order. */
export function createSteppedSelector<Result>(
  advances: readonly Advance[],
  select: (state: RootState) => Result,
): SteppedSelector<Result> {
  return Object.assign((state: RootState) => select(state), {
    advance: (state: RootState) => advances.some(advance => advance(state)),
  });
}
