import { screen } from '@testing-library/react-native';
import { pressBackButton } from '../../test/pressBackButton';
import { fill, press, renderApp } from '../../test/renderApp';
import { createSignedInPhone, TestPhone } from '../../test/TestPhone';

async function openSettings(): Promise<void> {
  await renderApp(await createSignedInPhone());
  await press('More', 'tab');
  await press('Settings');
}

async function editShopName(): Promise<void> {
  await openSettings();
  await press(/Tạp hóa Mẫu/);
  await fill('Shop name', 'Tạp hóa Mới');
}

test('closes a sheet and keeps the screen below it', async () => {
  await openSettings();
  await press(/Version/);
  await screen.findByText('Demo A05');

  await pressBackButton();

  expect(screen.queryByText('Demo A05')).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('cancels a dialog', async () => {
  await openSettings();
  await press('Sign out');
  await screen.findByText('Sign out of this phone?');

  await pressBackButton();

  expect(screen.queryByText('Sign out of this phone?')).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('asks before leaving a form with unsaved input, and a second press returns to the input', async () => {
  await editShopName();

  await pressBackButton();
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();

  await pressBackButton();
  expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Tạp hóa Mới');
});

test('keeps the cart when it leaves Sell', async () => {
  const phone = await createSignedInPhone();
  await phone.addItem();
  await renderApp(phone);
  await press('Sell', 'tab');
  await press(/Rice 5kg/);

  await pressBackButton();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();

  await press('Sell', 'tab');
  expect(await screen.findByRole('button', { name: 'Cash' })).toBeOnTheScreen();
});

test('returns from the sign-in code to the typed phone number', async () => {
  await renderApp(new TestPhone());
  await fill('Phone number', '0912345678');
  await press('Send code');
  await screen.findByLabelText('Sign-in code');

  await pressBackButton();

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0912 345 678');
});

test('leaves the app from Home', async () => {
  await renderApp(await createSignedInPhone());

  expect(await pressBackButton()).toBe(false);
});
