import type { Clock } from '../src/dependencies';

/** 10:00 on Sunday 10 January 2027 in Vietnam. */
export const TEST_START_TIME = '2027-01-10T03:00:00.000Z';

export class FakeClock implements Clock {
  private timeMs = Date.parse(TEST_START_TIME);

  now(): Date {
    return new Date(this.timeMs);
  }

  setTime(instant: string): void {
    this.timeMs = Date.parse(instant);
  }

  advanceTime({ days = 0, minutes = 0, seconds = 0 }: { days?: number; minutes?: number; seconds?: number }): void {
    this.timeMs += ((days * 24 * 60 + minutes) * 60 + seconds) * 1000;
  }
}
