import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import { realBackend } from './apiClient';

/** Fails a test when the page throws or the app reports a crash. */
export const test = baseTest.extend({
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

export function press(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).first().click();
}

export function fill(page: Page, label: string, text: string): Promise<void> {
  const options = { name: label, exact: true };
  return page.getByRole('textbox', options).or(page.getByRole('searchbox', options)).fill(text);
}

/** Screens below the top one stay in the document, so text is matched only where it is displayed. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

/** Signs in through the screens, in Vietnamese, and waits until they have closed. */
export async function signIn(page: Page, phone: string): Promise<void> {
  await page.goto('/');
  await fill(page, 'Số điện thoại', phone);
  await press(page, 'Nhận mã');
  await expect(findText(page, 'Nhập mã 6 số')).toBeVisible();
  await fill(page, 'Mã đăng nhập', await realBackend.readSmsCode(phone));
  await expect(findText(page, 'Nhập mã 6 số')).toBeHidden();
}
