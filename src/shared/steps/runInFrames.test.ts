import { runInFrames } from './runInFrames';

/** Starts five steps that each advance the fake clock by 3 ms. */
function startSteps(): { getStepCount: () => number; cancelRun: () => void } {
  let stepCount = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => stepCount * 3);
  return { getStepCount: () => stepCount, cancelRun: runInFrames(() => ++stepCount < 5) };
}

afterEach(() => {
  jest.runAllTimers();
  jest.restoreAllMocks();
});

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

test('two runs share the time of one frame', () => {
  const { getStepCount } = startSteps();
  const runSecondStep = jest.fn(() => false);
  runInFrames(runSecondStep);

  jest.runOnlyPendingTimers();

  expect([getStepCount(), runSecondStep.mock.calls.length]).toEqual([2, 0]);
});

test('an urgent run completes before an earlier one starts', () => {
  const { getStepCount } = startSteps();
  let earlierStepCount: number | undefined;
  runInFrames(() => false, { isUrgent: true, onComplete: () => (earlierStepCount = getStepCount()) });

  jest.runAllTimers();

  expect(earlierStepCount).toBe(0);
});

test('a step that throws does not stop the other runs', () => {
  runInFrames(() => {
    throw new Error('Step failed');
  });
  const { getStepCount } = startSteps();
  expect(() => jest.runOnlyPendingTimers()).toThrow('Step failed');

  jest.runAllTimers();

  expect(getStepCount()).toBe(5);
});
