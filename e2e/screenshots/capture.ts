import type { Page } from '@playwright/test';
import { DEMO_PHONE } from '../../dev/testLogin';
import { expect, findText, press, signIn } from '../support/app';
import { auditScreen } from './auditScreen';
import { scaleText } from './scaleText';

const DEMO_SHOP_NAME = 'Tạp hóa Hạnh Phát';
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const LARGE_TEXT_VIEWPORT = { width: 360, height: 740 };
const LARGE_FONT_SCALE = 2;
/** The second rule lays text out as Yoga does: in a row it shrinks only with `flexShrink`, and then to any width. */
const CAPTURE_STYLES = `
  [data-testid="dev-panel-tab"] { display: none; }
  :where([dir="auto"]) { flex-shrink: 0; max-width: 100%; min-width: 0; }
  * { overflow-anchor: none; }
`;

/** Writes screenshots/<name>.png once fonts and images have loaded and the layout has stopped moving, and audits it. */
async function writeScreenshot(page: Page, name: string, fontScale = 1): Promise<void> {
  if (!name.includes('-loading')) {
    await expect(page.getByRole('progressbar', { name: /^(Đang tải|Loading)$/ })).toHaveCount(0);
  }
  await page.evaluate(() =>
    Promise.allSettled([document.fonts.ready, ...Array.from(document.images, image => image.decode())]),
  );
  await page.addStyleTag({ content: CAPTURE_STYLES });
  let previousImage: Buffer = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        await page.evaluate(scaleText, fontScale);
        const image = await page.screenshot({ type: 'jpeg', scale: 'css', animations: 'disabled' });
        const isStable = image.equals(previousImage);
        previousImage = image;
        return isStable;
      },
      { intervals: [250] },
    )
    .toBe(true);
  await page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' });
  const faults = await auditScreen(page);
  expect.soft(faults.length, faults.map(fault => `AUDIT ${name}: ${fault}`).join('\n')).toBe(0);
}

/** Writes screenshots/<name>-large-text.png: a small phone at 200% font scale. */
export async function captureLargeText(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize() ?? DEFAULT_VIEWPORT;
  await page.setViewportSize(LARGE_TEXT_VIEWPORT);
  await page.evaluate(scale => window.setFontScale(scale), LARGE_FONT_SCALE);
  await writeScreenshot(page, `${name}-large-text`, LARGE_FONT_SCALE);
  await page.evaluate(() => window.setFontScale(1));
  await page.setViewportSize(viewport);
  await page.evaluate(scaleText, 1);
}

/** Captures the current screen, and with `LARGE_TEXT=1` also at 200% font scale. A loading state's name has `-loading`. */
export async function capture(page: Page, name: string): Promise<void> {
  await writeScreenshot(page, name);
  if (process.env.LARGE_TEXT) {
    await captureLargeText(page, name);
  }
}

/** Scrolls the top screen or sheet to its end. */
export function scrollToEnd(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of Array.from(document.querySelectorAll('div:not([aria-hidden="true"] *)'))) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}

export async function openDemoShop(page: Page): Promise<void> {
  await signIn(page, DEMO_PHONE);
  await expect(findText(page, DEMO_SHOP_NAME)).toBeVisible();
  await expect(findText(page, 'Doanh thu hôm nay')).toBeVisible();
}

/** Opens a row of the More tab. */
export async function openFromMore(page: Page, name: string | RegExp): Promise<void> {
  await press(page, 'Thêm', 'tab');
  await press(page, name);
}

/** Captures the current screen as it is, dark, at the narrowest and a tablet width, and with large text. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  await writeScreenshot(page, name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await writeScreenshot(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  for (const viewport of [
    { width: 320, height: 640 },
    { width: 768, height: 1024 },
  ]) {
    await page.setViewportSize(viewport);
    await writeScreenshot(page, `${name}-${viewport.width}`);
  }
  await page.setViewportSize(DEFAULT_VIEWPORT);
  await captureLargeText(page, name);
}

/** Returns to Home afterwards. */
export async function switchToEnglish(page: Page): Promise<void> {
  await openFromMore(page, 'Cài đặt');
  await press(page, 'English', 'radio');
  await press(page, 'Back');
  await press(page, 'Home', 'tab');
}
