import { runInFrames } from './runInFrames';

/** Starts five steps that each advance the fake clock by 3 ms. */
function startSteps(): { getStepCount: () => number; cancelRun: () => void } {
  let stepCount = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => stepCount * 3);
  return { getStepCount: () => stepCount, cancelRun: runInFrames(() => ++stepCount < 5) };
}

afterEach(() => jest.restoreAllMocks());

test('yields once the time of a frame is used', () => {
  const { getStepCount, cancelRun } = startSteps();

  jest.runOnlyPendingTimers();
  cancelRun();

  expect(getStepCount()).toBe(2);
});

test('continues until a step returns false', () => {
  const { getStepCount } = startSteps();

  jest.runAllTimers();

  expect(getStepCount()).toBe(5);
});

test('runs no step after a cancellation', () => {
  const { getStepCount, cancelRun } = startSteps();
  jest.runOnlyPendingTimers();

  cancelRun();
  jest.runAllTimers();

  expect(getStepCount()).toBe(2);
});
