import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { forEachBetweenTicks } from './forEachBetweenTicks';

beforeEach(() => vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => vi.useRealTimers());

async function listEvents(visitDurationMs: number): Promise<string[]> {
  const events: string[] = [];
  setImmediate(() => events.push('other request'));
  await forEachBetweenTicks(['first', 'second', 'third'], value => {
    events.push(value);
    vi.advanceTimersByTime(visitDurationMs);
  });
  return [...events];
}

test('other work runs once the visits have taken more than 5 ms', async () => {
  expect(await listEvents(3)).toEqual(['first', 'second', 'other request', 'third']);
});

test('quick visits finish in one tick', async () => {
  expect(await listEvents(1)).toEqual(['first', 'second', 'third']);
});
