/**
 * Simulates a shop that is large for its phone: each step uses the whole frame budget, and a slice runs once in a
 * second of fake time. Undo it with `jest.restoreAllMocks`.
 */
export function slowDownSteps(): void {
  let nowMs = performance.now();
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 10));
  jest
    .spyOn(globalThis as unknown as { requestIdleCallback: (callback: () => void) => void }, 'requestIdleCallback')
    .mockImplementation(callback => void setTimeout(callback, 1000));
}
