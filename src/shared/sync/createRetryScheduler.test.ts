import { calculateRetryDelayMs, createRetryScheduler } from './createRetryScheduler';

test.each([
  [1, 0, 500],
  [1, 0.5, 750],
  [4, 0, 4000],
  [5000, 0.5, 45_000],
])('after failure %d with jitter %d the delay is %d ms', (failureCount, random, expectedMs) => {
  expect(calculateRetryDelayMs(failureCount, random)).toBe(expectedMs);
});

test('retries a failed task until it succeeds, then stops', async () => {
  const task = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(false).mockResolvedValue(true);
  const scheduler = createRetryScheduler(task);
  scheduler.enableRetries();

  await scheduler.run();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(task).toHaveBeenCalledTimes(3);
});

test('requests made during a run share one further run', async () => {
  const task = jest.fn(() => new Promise<boolean>(resolve => setTimeout(() => resolve(true), 100)));
  const scheduler = createRetryScheduler(task);
  void scheduler.run();
  await jest.advanceTimersByTimeAsync(50);

  void scheduler.run();
  void scheduler.run();
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});
