import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { press } from '../../../../test/renderApp';
import { emitChangeHint, renderProfiledApp, type RenderProfiler } from '../../../../test/renderProfiledApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { SalesScreen } from './SalesScreen';

async function openSales(): Promise<RenderProfiler & { phone: TestPhone }> {
  const phone = await createSignedInPhone();
  const item = await phone.addItem({ stock: 10 });
  for (const qty of [1, 2, 3]) {
    await phone.sell(item, qty);
  }
  await phone.sync();
  const profiler = await renderProfiledApp(phone, SalesScreen);
  await press('3 sales');
  await screen.findByText('Sale A0003');
  return { ...profiler, phone };
}

test('a sync cycle without changes renders no text', async () => {
  const { listRenderedTexts, phone } = await openSales();

  expect(await listRenderedTexts(() => emitChangeHint(phone))).toEqual([]);
});

test('a sync cycle that adds a customer renders no text', async () => {
  const { listRenderedTexts, phone } = await openSales();
  phone.serverShop.put('customers', { id: randomUUID(), name: 'Chị Lan', phone: null });

  expect(await listRenderedTexts(() => emitChangeHint(phone))).toEqual([]);
});

test('opening a sale renders no text of the list', async () => {
  const { listRenderedTexts } = await openSales();

  expect(await listRenderedTexts(() => press(/Sale A0002/))).toEqual([]);
});

test("another phone's sale renders only its card and the day's totals", async () => {
  const { listRenderedTexts, phone } = await openSales();
  const otherPhone = await createSignedInPhone(phone.server);
  await otherPhone.sell(await otherPhone.addItem({ name: 'Salt', sellPriceVnd: 5_000 }));
  await otherPhone.sync();

  const dayTexts = ['Today, 10/01', '665.000', 'Cash', '665.000'];
  const cardTexts = ['Sale B0001', '1\u00a0×\u00a0Salt', '09:30 · Cash', '5.000'];
  expect(await listRenderedTexts(() => emitChangeHint(phone))).toEqual([...dayTexts, ...cardTexts]);
});
