import type { BusinessDate } from '@tiemloc/domain';
import type { SeededRandom } from '../../server/dev/seed/seededRandom';
import type { Customer, Item, Sale } from '../../src/shared/api/generated';
import { createItemLine } from '../../src/shared/redux/counter/Cart';
import { completeSale } from '../../src/shared/redux/counter/completeSale';
import { lineAdded } from '../../src/shared/redux/counter/counterSlice';
import { recordDebtEntry } from '../../src/shared/redux/customers/customerOperations';
import { countStock } from '../../src/shared/redux/items/itemOperations';
import { selectStockThousandths } from '../../src/shared/redux/items/itemSelectors';
import { recordReturn } from '../../src/shared/redux/returns/returnOperations';
import { voidSale } from '../../src/shared/redux/sales/saleOperations';
import { createCollectionSelector } from '../../src/shared/sync/syncSelectors';
import type { TestPhone } from '../TestPhone';
import { calculateTotalVnd, type ShopEvent } from './ShopModel';

export interface ActionContext {
  random: SeededRandom;
  items: Item[];
  customers: Customer[];
  date: BusinessDate;
}

/** Resolves to the event that the phone confirmed, or to null when there was nothing to do. */
export type OwnerAction = (phone: TestPhone, context: ActionContext) => Promise<ShopEvent | null>;

const selectSales = createCollectionSelector('sales');

/** Picks one of the newest sales, so that two phones often pick the same one. */
function pickRecentSale(phone: TestPhone, random: SeededRandom): Sale | undefined {
  const sales = selectSales(phone.state)
    .filter(sale => sale.status === 'completed')
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return sales[random.getInteger(0, 2)];
}

/** A cart that a failed write left behind is sold with the new lines. */
export const sellItems: OwnerAction = async (phone, { random, items, customers, date }) => {
  for (let lineCount = random.getInteger(1, 3); lineCount > 0; lineCount--) {
    phone.dispatch(lineAdded(createItemLine(random.pickElement(items), random.getInteger(1, 4))));
  }
  const { saleId = '', lines = [] } = phone.state.local.counter.cart ?? {};
  const customerId = random.getInteger(1, 5) === 1 ? random.pickElement(customers).id : undefined;
  const creditVnd = customerId ? calculateTotalVnd(lines) / random.getInteger(1, 2) : 0;
  await phone.dispatch(completeSale({ payMethod: random.pickElement(['cash', 'transfer']), customerId, creditVnd }));
  const modelLines = lines.map(line => ({ ...line, itemId: line.itemId ?? '' }));
  return { kind: 'sale', id: saleId, date, lines: modelLines, customerId: customerId ?? null, creditVnd };
};

const voidRecentSale: OwnerAction = async (phone, { random }) => {
  const sale = pickRecentSale(phone, random);
  if (!sale) {
    return null;
  }
  await phone.dispatch(voidSale(sale.id, 'Nhập nhầm'));
  return { kind: 'void', saleId: sale.id };
};

const returnRecentLine: OwnerAction = async (phone, { random, date }) => {
  const sale = pickRecentSale(phone, random);
  if (!sale) {
    return null;
  }
  const line = random.pickElement(sale.lines);
  const qty = random.getInteger(1, line.qty);
  const restocks = random.getInteger(1, 4) > 1;
  const creditVnd = sale.customerId ? qty * line.unitPriceVnd : 0;
  const lineIndex = sale.lines.indexOf(line);
  await phone.dispatch(recordReturn(sale, { lines: [{ lineIndex, qty }], restocks, creditVnd, payMethod: 'cash' }));
  const lines = [{ itemId: line.itemId ?? '', qty, unitPriceVnd: line.unitPriceVnd }];
  return { kind: 'return', saleId: sale.id, date, lines, restocks, customerId: sale.customerId, creditVnd };
};

const countItemStock: OwnerAction = async (phone, { random, items }) => {
  const item = random.pickElement(items);
  const countedQty = random.getInteger(0, 50);
  const differenceQty = countedQty - selectStockThousandths(phone.state, item.id) / 1000;
  await phone.dispatch(countStock(item, countedQty));
  return differenceQty === 0 ? null : { kind: 'stockCount', itemId: item.id, differenceQty };
};

const recordRepayment: OwnerAction = async (phone, { random, customers }) => {
  const customer = random.pickElement(customers);
  const amountVnd = random.getInteger(1, 50) * 1000;
  await phone.dispatch(recordDebtEntry(customer, { kind: 'repayment', amountVnd }));
  return { kind: 'repayment', customerId: customer.id, amountVnd };
};

export const correctionActions = { voidRecentSale, returnRecentLine, countItemStock, recordRepayment };
