import {
  addDays,
  formatReceiptNumber,
  getBusinessDate,
  getStartOfDay,
  limits,
  listDates,
  type BusinessDate,
} from '@tiemloc/domain';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies';
import type { SaleInput, SaleLine } from '../../src/features/sales/schemas';
import { syncSales } from '../../src/features/sales/syncSales';
import { sales } from '../../src/features/sales/tables';
import { demoItems, type DemoItem } from './demoItems';
import { createSeededId, SeededRandom } from './seededRandom';

export const SALES_HISTORY_DAYS = 60;
const RECEIPT_PREFIX = 'Z';
const OPENING_SECOND = 6 * 3600;
const CLOSING_SECOND = 21.5 * 3600;

const itemsByFrequency = demoItems.flatMap(item => Array<DemoItem>(item.saleFrequency).fill(item));

function createLine(random: SeededRandom, { id, input, costVnd, maxQty }: DemoItem): SaleLine {
  const { name, unit, sellPriceVnd, vatRate, sellingUnits } = input;
  const line = { itemId: id, name, vatRate, discountVnd: 0, costVnd };
  if (sellingUnits.length > 0 && random.getInteger(1, 100) <= 8) {
    const pack = random.pickElement(sellingUnits);
    return { ...line, unit: pack.unit, factor: pack.factor, qty: 1, unitPriceVnd: pack.sellPriceVnd };
  }
  const qty = unit === 'kg' ? random.getInteger(1, maxQty * 2) / 2 : random.getInteger(1, maxQty);
  return { ...line, unit, factor: 1, qty, unitPriceVnd: sellPriceVnd };
}

function createSalesOfDate(date: BusinessDate): Omit<SaleInput, 'receiptNumber'>[] {
  const random = new SeededRandom(`sales/${date}`);
  const seconds = Array.from({ length: random.getInteger(35, 55) }, () =>
    random.getInteger(OPENING_SECOND, CLOSING_SECOND),
  ).sort((a, b) => a - b);
  return seconds.map((second, index) => {
    const lineCount = random.pickElement([1, 1, 1, 2, 2, 3, 3, 4, 5]);
    const items = new Set(Array.from({ length: lineCount }, () => random.pickElement(itemsByFrequency)));
    return {
      id: createSeededId(`sale/${date}/${index}`),
      lines: [...items].map(item => createLine(random, item)),
      discountVnd: 0,
      creditVnd: 0,
      customerId: null,
      payMethod: random.getInteger(1, 100) <= 70 ? 'cash' : 'transfer',
      source: random.getInteger(1, 100) <= 85 ? 'manual' : 'voice',
      createdAt: new Date(getStartOfDay(date).getTime() + second * 1000).toISOString(),
    };
  });
}

/** Writes the history up to the current time, unless the shop already has sales. */
export async function seedSales(dependencies: Dependencies, shopId: string): Promise<void> {
  if ((await dependencies.database.$count(sales, eq(sales.shopId, shopId))) > 0) {
    return;
  }
  const now = dependencies.clock.now();
  const today = getBusinessDate(now);
  const inputs = listDates(addDays(today, -SALES_HISTORY_DAYS), today)
    .flatMap(createSalesOfDate)
    .filter(sale => new Date(sale.createdAt) <= now)
    .map((sale, index) => ({ ...sale, receiptNumber: formatReceiptNumber(RECEIPT_PREFIX, index + 1) }));
  for (let startIndex = 0; startIndex < inputs.length; startIndex += limits.salesPerBatch) {
    const results = await syncSales(dependencies, shopId, inputs.slice(startIndex, startIndex + limits.salesPerBatch));
    const error = results.find(result => result.error)?.error;
    if (error) {
      throw new Error(`A demo sale was rejected: ${error.message}`);
    }
  }
}
