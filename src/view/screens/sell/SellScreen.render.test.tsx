import { randomUUID } from 'node:crypto';
import { fill, press } from '../../../../test/renderApp';
import { emitChangeHint, renderProfiledApp, type RenderProfiler } from '../../../../test/renderProfiledApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { SellScreen } from './SellScreen';

async function openSellWithCart(): Promise<RenderProfiler & { phone: TestPhone }> {
  const phone = await createSignedInPhone();
  for (const name of ['Egg', 'Milk', 'Mint', 'Salt']) {
    await phone.addItem({ name, stock: 10, category: 'Food' });
  }
  await phone.sync();
  const profiler = await renderProfiledApp(phone, SellScreen);
  await press('Sell', 'tab');
  await press(/Egg/);
  return { ...profiler, phone };
}

test('a keystroke that keeps the matches renders no text', async () => {
  const { listRenderedTexts } = await openSellWithCart();
  await fill('Search products', 'm');

  expect(await listRenderedTexts(() => fill('Search products', 'mi'))).toEqual([]);
});

test('a tap renders only its tile and the cart total', async () => {
  const { listRenderedTexts } = await openSellWithCart();

  expect(await listRenderedTexts(() => press(/Milk/))).toEqual(['M', '1', 'Milk', '110.000', '2 items', '220.000']);
});

test('a completed sale renders only the cart bar, the header and the sold tile', async () => {
  const { listRenderedTexts } = await openSellWithCart();

  const cartBarTexts = ['1 item', '110.000', 'Cash', 'Pay'];
  const headerTexts = ['Sell', '1 sale today', 'Sales'];
  expect(await listRenderedTexts(() => press('Cash'))).toEqual([
    ...cartBarTexts,
    ...headerTexts,
    'E',
    'Egg',
    '110.000',
  ]);
});

test('a sync cycle without changes renders no text', async () => {
  const { listRenderedTexts, phone } = await openSellWithCart();

  expect(await listRenderedTexts(() => emitChangeHint(phone))).toEqual([]);
});

test('a sync cycle that adds a customer renders no text', async () => {
  const { listRenderedTexts, phone } = await openSellWithCart();
  phone.serverShop.put('customers', { id: randomUUID(), name: 'Chị Lan', phone: null });

  expect(await listRenderedTexts(() => emitChangeHint(phone))).toEqual([]);
});

test("a sync cycle that changes one item's price renders only its tile", async () => {
  const { listRenderedTexts, phone } = await openSellWithCart();
  const salt = phone.serverShop.list('items').filter(item => item.name === 'Salt');
  salt.forEach(item => phone.serverShop.put('items', { ...item, sellPriceVnd: 5_000 }));

  expect(await listRenderedTexts(() => emitChangeHint(phone))).toEqual(['S', 'Salt', '5.000']);
});
