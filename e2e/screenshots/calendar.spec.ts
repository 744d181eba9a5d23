import type { Page } from '@playwright/test';
import { createOwner } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { setDeviceTime } from '../support/deviceTime';
import { capture, captureVariants, openFromMore, switchToEnglish } from './capture';

/** Uses a new shop, because these tests write events and draws. */
async function openShopOnFullMoon(page: Page): Promise<void> {
  await signIn(page, (await createOwner()).phone);
  await setDeviceTime(page, '2027-01-22T09:00:00+07:00');
}

test('calendar', async ({ page, context }) => {
  await openShopOnFullMoon(page);
  await capture(page, 'home-full-moon');
  await press(page, /Rằm tháng Chạp/);
  await findText(page, 'Bật thông báo để được nhắc đúng ngày').scrollIntoViewIfNeeded();
  await capture(page, 'calendar-no-events');
  await press(page, /^26\/01\/2027/, 'radio');
  await context.setOffline(true);
  await press(page, 'Thêm việc');
  await press(page, 'Lưu việc');
  await capture(page, 'calendar-event-invalid');
  await fill(page, 'Tên việc', 'Giỗ ông nội');
  await press(page, 'Lặp hằng năm theo âm lịch', 'switch');
  await press(page, /^Giờ/);
  await press(page, 'Xong');
  await press(page, /^Nhắc tôi/);
  await capture(page, 'calendar-event-reminder');
  await press(page, 'Trước 1 ngày', 'radio');
  await capture(page, 'calendar-event');
  await press(page, 'Lưu việc');
  await expect(findText(page, 'chưa đồng bộ')).toBeVisible();
  await capture(page, 'calendar-offline');
  await context.setOffline(false);
  await expect(findText(page, /^Đã lưu/)).toBeHidden();
  await press(page, /^Giỗ ông nội/);
  await press(page, 'Xóa việc');
  await capture(page, 'calendar-event-delete');
  await press(page, 'Giữ lại');
  await press(page, 'Quay lại');
  await press(page, /^22\/01\/2027/, 'radio');
  await captureVariants(page, 'calendar');
  await press(page, /^Chọn tháng/);
  await fill(page, 'Năm', '2028');
  await capture(page, 'calendar-month-sheet');
  await press(page, 'Tháng 6');
  await capture(page, 'calendar-leap-month');
  await openFromMore(page, 'Cài đặt');
  await findText(page, 'Hạn khai thuế').scrollIntoViewIfNeeded();
  await capture(page, 'settings-reminders');
});

test('fortune', async ({ page }) => {
  await openShopOnFullMoon(page);
  await press(page, 'Xin quẻ');
  await capture(page, 'fortune-ready');
  await press(page, 'Quẻ đã xin');
  await capture(page, 'fortune-history-empty');
  await press(page, 'Về trang xin quẻ');
  await press(page, 'Lắc ống, xin quẻ');
  await expect(findText(page, 'Lời giải')).toBeVisible();
  await captureVariants(page, 'fortune');
  await setDeviceTime(page, '2027-01-23T09:00:00+07:00');
  await capture(page, 'fortune-closed');
  await press(page, 'Quẻ đã xin');
  await capture(page, 'fortune-history');
  await press(page, /22\/01\/2027/);
  await capture(page, 'fortune-past-slip');
});

test('prayers', async ({ page }) => {
  await openShopOnFullMoon(page);
  await openFromMore(page, 'Văn khấn');
  await press(page, 'Đã lưu', 'radio');
  await capture(page, 'prayers-no-bookmarks');
  await press(page, 'Xem các bài khấn');
  await press(page, 'Lưu bài Thần Tài, Thổ Địa hằng ngày');
  await captureVariants(page, 'prayers');
  await press(page, /^Thần Tài mùng 1/);
  await captureVariants(page, 'prayer');
});

test('calendar and fortune in English', async ({ page }) => {
  await openShopOnFullMoon(page);
  await switchToEnglish(page);
  await press(page, /Full moon, month 12/);
  await capture(page, 'calendar-en');
  await press(page, 'Fortune');
  await press(page, 'Draw a fortune');
  await expect(findText(page, 'Reading')).toBeVisible();
  await capture(page, 'fortune-en');
  await press(page, 'Prayers');
  await capture(page, 'prayers-en');
});
