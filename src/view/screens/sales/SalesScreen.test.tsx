import { screen } from '@testing-library/react-native';
import { createCreditSale } from '../../../../test/debts';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, TestPhone } from '../../../../test/TestPhone';

async function openSales(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('Sell', 'tab');
  await press('Sales');
  await screen.findByText('Sale A0001');
}

test('a day of cash sales has no filters', async () => {
  const phone = await createSignedInPhone();
  await phone.sell(await phone.addItem());

  await openSales(phone);

  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test("the credit filter lists only sales on credit, with their customer's name", async () => {
  const phone = await createSignedInPhone();
  await phone.sell(await phone.addItem());
  await createCreditSale(phone);
  await openSales(phone);

  await press(/credit · 1$/i, 'radio');

  expect(screen.queryByText('Sale A0001')).not.toBeOnTheScreen();
  expect(screen.getByText(/· Chị Lan$/)).toBeOnTheScreen();
});

test("the day's revenue is split into the paid and the owed part", async () => {
  const phone = await createSignedInPhone();
  await createCreditSale(phone);

  await openSales(phone);

  expect(screen.getByText('50.000 ₫')).toBeOnTheScreen();
  expect(screen.getByText('100.000 ₫')).toBeOnTheScreen();
});

test('the summary opens for the day that the list shows', async () => {
  const phone = await createSignedInPhone();
  await phone.sell(await phone.addItem());
  await openSales(phone);
  await press('Previous day');

  await press('Summary');

  await screen.findByRole('heading', { name: 'End of day' });
  expect(screen.getByText('Saturday, 09/01')).toBeOnTheScreen();
});
