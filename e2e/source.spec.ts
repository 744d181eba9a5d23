import { createOwner } from './support/apiClient';
import { expect, fill, findText, press, signIn, test } from './support/app';

const SEARCH_LABEL = 'Tìm hàng, nhà phân phối';

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await press(page, 'Nhập', 'tab');
});

test('scrolling to the end of the grid loads the next page', async ({ page }) => {
  const nextPageResponse = page.waitForResponse(/\/catalog\?.*cursor=/);
  await findText(page, 'Coca-Cola lon 320ml').hover();

  await page.mouse.wheel(0, 5000);

  expect((await nextPageResponse).status()).toBe(200);
});

test('a product found online is found again offline', async ({ page }) => {
  await fill(page, SEARCH_LABEL, 'keo gung');
  await expect(findText(page, /^Kẹo gừng Hải Hà/)).toBeVisible();
  await fill(page, SEARCH_LABEL, '');
  await expect(findText(page, /^Kẹo gừng Hải Hà/)).toBeHidden();
  await page.evaluate(() => window.fakes.networkMonitor.setOnline(false));

  await fill(page, SEARCH_LABEL, 'hai ha gung');

  await expect(findText(page, /^Kẹo gừng Hải Hà/)).toBeVisible();
});
