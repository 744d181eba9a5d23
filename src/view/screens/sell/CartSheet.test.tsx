import { screen, waitFor } from '@testing-library/react-native';
import { pressBackButton } from '../../../../test/pressBackButton';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openCart(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.addItem({ stock: 10 });
  await phone.addItem({
    name: 'Bia',
    unit: 'lon',
    sellingUnits: [{ unit: 'lốc', factor: 6, sellPriceVnd: 63_000, barcodes: [] }],
  });
  await renderApp(phone);
  await press('Sell', 'tab');
  await press(/Rice 5kg/);
  await press(/View the sale/);
  return phone;
}

test('a line discount and a 10% sale discount both reach the sale', async () => {
  const phone = await openCart();

  await press(/Edit the quantity/);
  await fill('Discount on this item', '10k');
  await press('Done');
  await press('Sale discount');
  await press('10%', 'radio');
  await press('Done');
  await press('Pay');
  await press('Payment received');

  await waitFor(() =>
    expect(phone.serverShop.list('sales')).toMatchObject([
      { totalVnd: 90_000, discountVnd: 10_000, lines: [{ discountVnd: 10_000 }] },
    ]),
  );
});

test('a line discount above the line amount is rejected', async () => {
  await openCart();
  await press(/Edit the quantity/);

  await fill('Discount on this item', '111k');
  await press('Done');

  expect(await screen.findByText('The discount is more than the price.')).toBeOnTheScreen();
});

test('a sale discount above the subtotal is rejected', async () => {
  await openCart();
  await press('Sale discount');

  await fill('Discount', '111k');
  await press('Done');

  expect(await screen.findByText('The discount is more than the price.')).toBeOnTheScreen();
});

test('a saved cart is resumed after another sale', async () => {
  await openCart();
  await press('Hold');
  await press('Choose a unit of Bia');
  await press('1 lốc');
  await screen.findByLabelText('View the sale: 1 item, 63.000 ₫');
  await press('Cash');

  await press('On hold · 1');
  await press(/Rice 5kg/);

  expect(await screen.findByLabelText('View the sale: 1 item, 110.000 ₫')).toBeOnTheScreen();
});

test('a line is removed from its edit sheet', async () => {
  await openCart();
  await press(/Edit the quantity/);

  await press('Remove this item');

  expect(screen.queryByRole('button', { name: 'Pay' })).not.toBeOnTheScreen();
});

test('a saved cart is discarded without resuming it', async () => {
  await openCart();
  await press('Hold');
  await press('On hold · 1');

  await press('Clear');
  await screen.findByText('Discard this held sale?');
  await press('Clear');

  await waitFor(() => expect(screen.queryByText(/On hold/)).not.toBeOnTheScreen());
});

test("Android's back button closes the sheet and keeps the cart", async () => {
  await openCart();

  await pressBackButton();

  expect(screen.queryByRole('button', { name: 'Hold' })).not.toBeOnTheScreen();
  expect(screen.getByLabelText('View the sale: 1 item, 110.000 ₫')).toBeOnTheScreen();
});
