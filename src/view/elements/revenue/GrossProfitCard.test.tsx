import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone } from '../../../../test/TestPhone';

/** Sells one item at 110,000 VND for each cost, and opens Revenue. */
async function openRevenue(costsVnd: (number | null)[]): Promise<void> {
  const phone = await createSignedInPhone();
  for (const costVnd of costsVnd) {
    const item = await phone.addItem({ stock: 1 });
    await phone.sync();
    phone.serverShop.put('stockLevels', { ...phone.serverShop.get('stockLevels', item.id), costVnd });
    await phone.sync();
    await phone.sell(item);
  }
  await renderApp(phone);
  await press('More', 'tab');
  await press('Revenue');
}

test('gross profit excludes sales of unknown cost and states their amount', async () => {
  await openRevenue([90_000, null]);

  expect(await screen.findByLabelText(/Gross profit: 20\.000/)).toBeOnTheScreen();
  expect(screen.getByText(/110\.000\s₫ of sales has no known cost/)).toBeOnTheScreen();
});

test('gross profit is unknown when no cost is known', async () => {
  await openRevenue([null]);

  expect(await screen.findByText('Unknown')).toBeOnTheScreen();
});
