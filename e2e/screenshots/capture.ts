import type { Page } from '@playwright/test';
import { DEMO_PHONE } from '../../dev/testLogin';
import { expect, findText, press, signIn } from '../support/app';

const DEMO_SHOP_NAME = 'Tạp hóa Hạnh Phát';

/** Writes screenshots/<name>.png once fonts and images have loaded and the layout has stopped moving. */
export async function capture(page: Page, name: string): Promise<void> {
  if (!name.endsWith('-loading')) {
    await expect(page.getByRole('progressbar', { name: /^(Đang tải|Loading)$/ })).toHaveCount(0);
  }
  await page.evaluate(() =>
    Promise.allSettled([document.fonts.ready, ...Array.from(document.images, image => image.decode())]),
  );
  await page.addStyleTag({ content: '[data-testid="dev-panel-tab"] { display: none; }' });
  let previousImage: Buffer = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' });
        const isStable = image.equals(previousImage);
        previousImage = image;
        return isStable;
      },
      { intervals: [250] },
    )
    .toBe(true);
}

export async function openDemoShop(page: Page): Promise<void> {
  await signIn(page, DEMO_PHONE);
  await expect(findText(page, DEMO_SHOP_NAME)).toBeVisible();
  await expect(page.getByText(/Hôm qua bán 0/)).toBeHidden();
}

/** Opens a row of the More tab. */
export async function openFromMore(page: Page, name: string | RegExp): Promise<void> {
  await press(page, 'Thêm', 'tab');
  await press(page, name);
}

/** Captures the current screen as it is, dark, and at the narrowest and a tablet width. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  await capture(page, name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await capture(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  for (const viewport of [
    { width: 320, height: 640 },
    { width: 768, height: 1024 },
  ]) {
    await page.setViewportSize(viewport);
    await capture(page, `${name}-${viewport.width}`);
  }
  await page.setViewportSize({ width: 390, height: 844 });
}

/** Returns to Home afterwards. */
export async function switchToEnglish(page: Page): Promise<void> {
  await openFromMore(page, 'Cài đặt');
  await press(page, 'English', 'radio');
  await press(page, 'Back');
  await press(page, 'Home', 'tab');
}
