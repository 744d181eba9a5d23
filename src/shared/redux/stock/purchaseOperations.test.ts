import { randomUUID } from 'node:crypto';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import type { Item, Purchase } from '../../api/generated';
import { selectStockLevel } from '../items/itemSelectors';
import { selectDailyTotals } from '../sales/saleSelectors';
import { recordPurchase, voidPurchase } from './purchaseOperations';
import { selectOutboxMovements } from './stockHistorySelectors';

function buyCases(phone: TestPhone, item: Item, qty: number, amountVnd: number): Promise<void> {
  const fields = { id: randomUUID(), itemId: item.id, unit: 'case', factor: 24, qty, amountVnd };
  return phone.dispatch(recordPurchase(fields, item.name));
}

function getLatestPurchase(phone: TestPhone, item: Item): Purchase {
  const purchase = selectOutboxMovements(phone.state, item.id)[0]?.purchase;
  if (!purchase) {
    throw new Error(`The latest outbox movement of item ${item.id} is not a purchase`);
  }
  return purchase;
}

/** The item has 48 cans at 8,000 VND, from a purchase that is not synced. */
async function createPhoneWithPurchase(): Promise<{ phone: TestPhone; item: Item }> {
  const phone = await createSignedInPhone();
  const item = await phone.addItem({ unit: 'can' });
  await buyCases(phone, item, 2, 384_000);
  return { phone, item };
}

test('an unsynced purchase is in stock, cost and spending after a restart', async () => {
  const { phone, item } = await createPhoneWithPurchase();

  await phone.restart();

  expect(selectStockLevel(phone.state, item.id)).toMatchObject({ stockThousandths: 48_000, costVnd: 8_000 });
  expect(selectDailyTotals(phone.state, '2027-01-10').purchasesVnd).toBe(384_000);
});

test('syncing a purchase changes no figure', async () => {
  const { phone, item } = await createPhoneWithPurchase();

  await phone.sync();

  expect(selectStockLevel(phone.state, item.id)).toMatchObject({ stockThousandths: 48_000, costVnd: 8_000 });
  expect(selectDailyTotals(phone.state, '2027-01-10').purchasesVnd).toBe(384_000);
});

test('a sale carries the cost of an unsynced purchase', async () => {
  const { phone, item } = await createPhoneWithPurchase();

  expect((await phone.sell(item)).lines).toMatchObject([{ costVnd: 8_000 }]);
});

test('voiding an unsynced purchase restores the previous cost', async () => {
  const { phone, item } = await createPhoneWithPurchase();
  await buyCases(phone, item, 1, 2_640_000);
  const purchase = getLatestPurchase(phone, item);

  await phone.dispatch(voidPurchase(purchase, item.name));

  expect(selectStockLevel(phone.state, item.id)).toMatchObject({ stockThousandths: 48_000, costVnd: 8_000 });
});

test('unsynced movements are listed newest first, each with the stock that it left', async () => {
  const { phone, item } = await createPhoneWithPurchase();

  await phone.sell(item, 7);

  expect(selectOutboxMovements(phone.state, item.id)).toMatchObject([
    { kind: 'sale', stockThousandths: -7_000, balanceThousandths: 41_000 },
    { kind: 'receipt', stockThousandths: 48_000, balanceThousandths: 48_000 },
  ]);
});
