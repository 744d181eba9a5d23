import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openVoidSheet(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.sell(await phone.addItem({ stock: 10 }), 2);
  await phone.sync();
  await renderApp(phone);
  await press('1 sale');
  await press(/Sale A0001/);
  await press('Void sale');
  return phone;
}

test('a void needs a reason', async () => {
  await openVoidSheet();

  await press('Void this sale');

  expect(await screen.findByText('Enter or pick a reason')).toBeOnTheScreen();
});

test('a void shows its reason and restores the stock', async () => {
  const phone = await openVoidSheet();

  await press('Wrong price', 'radio');
  await press('Void this sale');

  expect(await screen.findByText('Voided because: Wrong price')).toBeOnTheScreen();
  await waitFor(() => expect(phone.serverShop.list('stockLevels')).toMatchObject([{ stockThousandths: 10_000 }]));
});
