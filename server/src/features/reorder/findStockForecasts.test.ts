import { calculateDailyThousandths, listRunningOut, TARGET_STOCK_DAYS } from '@tiemloc/domain';
import fc from 'fast-check';
import { assert, expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createTestItem } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { createTestSale } from '../../../test/sales';
import { findSalesWindow } from './findSalesWindow';
import { findStockForecasts } from './findStockForecasts';

const TODAY = '2027-01-10';

const server = await createTestServer();

test('the query selects and orders the items as the domain rules do', async () => {
  const { client, shop } = await createTestShop(server);
  const quantitiesArbitrary = fc.record({
    soldQty: fc.integer({ min: 1, max: 7 }),
    stock: fc.integer({ min: -5, max: 28 }),
  });
  const examples = [{ soldQty: 3, stock: 14 }];
  const forecasts = [];
  for (const { soldQty, stock } of fc.sample(quantitiesArbitrary, { seed: 20270110, numRuns: 30, examples })) {
    const { id } = await createTestItem(client, { stock: stock + soldQty });
    await createTestSale(client, { lines: [{ itemId: id, qty: soldQty }] });
    const dailyThousandths = calculateDailyThousandths(soldQty * 1000, TODAY, TODAY);
    forecasts.push({ id, dailyThousandths, stockThousandths: stock * 1000, orderedThousandths: 0 });
  }
  forecasts.sort((a, b) => (a.id < b.id ? -1 : 1));
  const salesWindow = await findSalesWindow(server.database, shop.id, TODAY);
  assert(salesWindow);

  expect(await findStockForecasts(server.database, shop.id, salesWindow, 30)).toMatchObject(
    listRunningOut(forecasts, TARGET_STOCK_DAYS),
  );
});
