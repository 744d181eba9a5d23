import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

const renderError = new Error('deviceInfo.appVersion is unavailable');

/** Puts an item in the cart, then opens Settings, which throws while it renders. */
async function crashApp(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.addItem();
  Object.defineProperty(phone.dependencies.deviceInfo, 'appVersion', {
    get: () => {
      throw renderError;
    },
  });
  await renderApp(phone);
  await press('Sell', 'tab');
  await press(/Rice 5kg/);
  await press('More', 'tab');
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await press('Settings');
  consoleError.mockRestore();
  return phone;
}

test('a crash shows the recovery screen and is reported', async () => {
  const phone = await crashApp();

  expect(screen.getByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  expect(phone.reportedErrors).toEqual([renderError]);
});

test('reopening after a crash keeps the cart', async () => {
  await crashApp();

  await press('Reopen');
  await press('Sell', 'tab');

  expect(await screen.findByRole('button', { name: 'Cash' })).toBeOnTheScreen();
});
