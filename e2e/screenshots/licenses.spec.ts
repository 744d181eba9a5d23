import { press, test } from '../support/app';
import { capture, captureVariants, openDemoShop, openFromMore } from './capture';

test('licenses', async ({ page }) => {
  await openDemoShop(page);
  await openFromMore(page, 'Cài đặt');
  await press(page, 'Giấy phép nguồn mở');
  await captureVariants(page, 'licenses');
  await press(page, /^Fluent Emoji/);
  await capture(page, 'license-sheet');
});
