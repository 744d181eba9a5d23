import { createCreditSale } from '../../../../test/debts';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import type { Sale } from '../../api/generated';
import { selectRejectedEntries } from '../../sync/syncSelectors';
import { selectTotalOwed } from '../customers/customerSelectors';
import { rankBestSellers } from '../revenue/bestSellersApi';
import { loadSale } from '../sales/loadSales';
import { voidSale } from '../sales/saleOperations';
import { selectDailyTotals } from '../sales/saleSelectors';
import { recordReturn } from './returnOperations';

const TODAY = '2027-01-10';

function returnQuantity(phone: TestPhone, sale: Sale, qty: number, creditVnd = 0): Promise<void> {
  return phone.dispatch(
    recordReturn(sale, { lines: [{ lineIndex: 0, qty }], restocks: true, payMethod: 'cash', creditVnd }),
  );
}

/** Both phones know a sale of 3 × 50,000 VND. */
async function createTwoPhones(): Promise<{ phone: TestPhone; secondPhone: TestPhone; sale: Sale }> {
  const phone = await createSignedInPhone();
  const { sale } = await createCreditSale(phone);
  await phone.sync();
  const secondPhone = await createSignedInPhone(phone.server);
  await secondPhone.dispatch(loadSale(sale.id));
  return { phone, secondPhone, sale };
}

test('an unsynced return lowers revenue and debt', async () => {
  const { phone, sale } = await createTwoPhones();

  await returnQuantity(phone, sale, 1, 50_000);

  expect(selectDailyTotals(phone.state, TODAY).salesVnd).toBe(100_000);
  expect(selectTotalOwed(phone.state)).toBe(50_000);
});

test('unsynced returns count toward the cap', async () => {
  const { phone, sale } = await createTwoPhones();
  await returnQuantity(phone, sale, 3);

  await expect(returnQuantity(phone, sale, 1)).rejects.toMatchObject({ code: 'return_exceeds_sale' });
});

test("a second phone's excess return is rejected and changes no figure", async () => {
  const { phone, secondPhone, sale } = await createTwoPhones();
  await returnQuantity(phone, sale, 2, 100_000);
  await returnQuantity(secondPhone, sale, 2, 100_000);

  await phone.sync();
  await secondPhone.sync();

  expect(selectRejectedEntries(secondPhone.state)).toMatchObject([{ rejection: { code: 'return_exceeds_sale' } }]);
  expect(selectDailyTotals(secondPhone.state, TODAY).salesVnd).toBe(50_000);
});

test('an unsynced return prevents a void', async () => {
  const { phone, sale } = await createTwoPhones();
  await returnQuantity(phone, sale, 1);

  await expect(phone.dispatch(voidSale(sale.id, 'Wrong price'))).rejects.toMatchObject({ code: 'sale_has_returns' });
});

test("a void that follows another phone's return is rejected and leaves the debt", async () => {
  const { phone, secondPhone, sale } = await createTwoPhones();
  await returnQuantity(phone, sale, 1, 50_000);
  await secondPhone.dispatch(voidSale(sale.id, 'Wrong price'));

  await phone.sync();
  await secondPhone.sync();

  expect(selectRejectedEntries(secondPhone.state)).toMatchObject([{ rejection: { code: 'sale_has_returns' } }]);
  expect(selectTotalOwed(secondPhone.state)).toBe(50_000);
});

test('best sellers are net of returns', async () => {
  const { phone, sale } = await createTwoPhones();
  await returnQuantity(phone, sale, 1);

  const ranking = await phone.dispatch(rankBestSellers({ from: TODAY, to: TODAY }));

  expect(ranking).toMatchObject([{ qtyThousandths: 2_000, revenueVnd: 100_000 }]);
});
