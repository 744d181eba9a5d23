import type { Page } from '@playwright/test';

/** Sets the fake clock, then returns the app to the foreground, which is when it reads the date. */
export function setDeviceTime(page: Page, instant: string): Promise<void> {
  return page.evaluate(now => {
    window.fakes.clock.setNow(now);
    document.dispatchEvent(new Event('visibilitychange'));
  }, instant);
}
