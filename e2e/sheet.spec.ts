import { createItem, createOwner } from './support/apiClient';
import { expect, press, signIn, test } from './support/app';

// A browser has no keyboard. A shorter window shrinks the sheet's container in the same way.
test('a sheet keeps its button in view when the keyboard leaves less height than its content needs', async ({
  page,
}) => {
  const owner = await createOwner();
  await createItem(owner);
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');
  await press(page, 'Món lẻ');
  const submitButton = page.getByRole('button', { name: 'Thêm vào đơn' });
  await expect(submitButton).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 340 });

  await expect(submitButton).toBeInViewport({ ratio: 1 });
});
