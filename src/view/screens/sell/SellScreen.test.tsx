import { screen, waitFor } from '@testing-library/react-native';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openSell(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.addItem({ name: 'Đường trắng', unit: 'kg', sellPriceVnd: 18_500, stock: 2 });
  await phone.addItem({ name: 'Rice 5kg', stock: 10, category: 'Dry goods' });
  await phone.sync();
  await renderApp(phone);
  await press('Sell', 'tab');
  return phone;
}

test('Acceptance 12: an offline cash sale is listed as not synced until the connection returns', async () => {
  const phone = await openSell();
  await setOnline(phone, false);

  await press(/Rice 5kg/);
  await press('Cash');
  await press('Sales');
  expect(await screen.findByText('not synced')).toBeOnTheScreen();

  await setOnline(phone, true);
  await waitFor(() => expect(screen.queryByText('not synced')).not.toBeOnTheScreen());
  expect(phone.serverShop.list('sales')).toMatchObject([{ totalVnd: 110_000, payMethod: 'cash' }]);
});

test("Home includes an unsynced sale in today's revenue", async () => {
  const phone = await openSell();
  await setOnline(phone, false);

  await press(/Rice 5kg/);
  await press('Cash');
  await press('Home', 'tab');

  expect(await screen.findByLabelText("Today's revenue: 110.000 ₫")).toBeOnTheScreen();
});

test('the most often sold item comes first', async () => {
  const phone = await createSignedInPhone();
  await phone.addItem({ name: 'Item A' });
  await phone.sell(await phone.addItem({ name: 'Item B' }));
  await renderApp(phone);

  await press('Sell', 'tab');

  expect((await screen.findAllByText(/^Item [AB]$/))[0]).toHaveTextContent('Item B');
});

test('search ignores accents', async () => {
  await openSell();

  await fill('Search products', 'duong');

  expect(screen.getByText('Đường trắng')).toBeOnTheScreen();
  expect(screen.queryByText('Rice 5kg')).not.toBeOnTheScreen();
});

test('a category filters the grid', async () => {
  await openSell();

  await press('Dry goods', 'radio');

  expect(screen.queryByText('Đường trắng')).not.toBeOnTheScreen();
});

test('a quantity typed as 1,5 is sold as one and a half', async () => {
  await openSell();
  await press(/Đường trắng/);
  await press(/View the sale/);

  await press(/Edit the quantity/);
  await fill('Quantity', '1,5');
  await press('Done');

  expect(await screen.findAllByText('27.750 ₫')).toHaveLength(2);
});

test('a free-text line needs a price', async () => {
  await openSell();
  await press('Other item');

  await press('Add to sale');

  expect(await screen.findByText('Enter an amount, such as 11.000 or 11k')).toBeOnTheScreen();
});

test('a free-text line priced 11.000 is paid by transfer', async () => {
  const phone = await openSell();
  await press('Other item');
  await fill('Unit price', '11.000');
  await press('Add to sale');

  await press('Pay');
  await press('Transfer', 'radio');
  await press('Payment received');

  await waitFor(() =>
    expect(phone.serverShop.list('sales')).toMatchObject([
      { totalVnd: 11_000, payMethod: 'transfer', lines: [{ itemId: null }] },
    ]),
  );
});

test('selling more than the stock warns and still completes', async () => {
  await openSell();
  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await press(/Đường trắng/);
  }

  await press('Pay');
  await press('Payment received');

  expect(await screen.findByText('1 product has negative stock')).toBeOnTheScreen();
});

test('a failed write shows an error and keeps the cart', async () => {
  const phone = await openSell();
  await press(/Rice 5kg/);
  await press('Pay');
  phone.storage.failsWrites = true;

  await press('Payment received');

  expect(await screen.findByText(/The phone couldn't save this/)).toBeOnTheScreen();
  expect(screen.getByText('Amount due · 1 item')).toBeOnTheScreen();
});
