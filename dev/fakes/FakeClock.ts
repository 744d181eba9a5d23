import type { Clock } from '../../src/services/clock/Clock';

/** Runs at the speed of the real clock, from any instant. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }
}
