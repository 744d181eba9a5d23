import { prayerIds, taxServiceTypes } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import { getSuccessBody } from '../ApiClient';
import { createTestProduct } from '../catalog';
import type { TestServer } from '../createTestServer';
import { buildDebtEntry, createTestCustomer } from '../customers';
import { createTestApplication } from '../displayApplications';
import { createSigningShop, createTestInvoice, type SigningShop } from '../invoices';
import { importFile } from '../itemImports';
import { createTestItem } from '../items';
import { placeTestOrder, receiveTestOrder } from '../orders';
import { createTestPurchase } from '../purchases';
import { postReturn } from '../returns';
import { createTestSale } from '../sales';
import { createTestTicket } from '../tickets';
import { claimTestVoucher } from '../vouchers';

const NEW_MOON_TIME = '2027-01-08T03:00:00Z';

export const calendarEventInput = {
  title: 'Giỗ ông nội',
  solarDate: '2027-02-01',
  time: null,
  repeatLunarYearly: true,
  reminderMinutes: null,
};

/** Creates a shop with a row in every shop-owned table. */
export async function populateShop(server: TestServer): Promise<SigningShop> {
  const owner = await createSigningShop(server);
  const { client } = owner;
  const { id: itemId } = await createTestItem(client, { stock: 20 });
  const { id: customerId } = await createTestCustomer(client);
  const sale = await createTestSale(client, { lines: [{ itemId, qty: 3 }], customerId, creditVnd: 30_000 });
  await createTestInvoice(server, client, { buyerName: 'Chị Lan' });
  const product = await createTestProduct(server, { priceVnd: 100_000 });
  await receiveTestOrder(server, client, [[product, 12]]);
  await placeTestOrder(client, [[product, 24]]);
  await claimTestVoucher(server.database, client);
  await createTestPurchase(client, itemId);
  await importFile(client, 'Tên hàng,Đơn vị,Giá bán\nMì gói,gói,4000');
  await createTestTicket(client);
  await createTestApplication(client);
  [
    await postReturn(client, sale.id),
    await client.post('/debt-entries', buildDebtEntry(customerId, { amountVnd: 10_000 })),
    await client.put(`/calendar-events/${randomUUID()}`, calendarEventInput),
    await client.post('/fortune-draws', { drawnAt: NEW_MOON_TIME }),
    await client.put(`/prayer-bookmarks/${prayerIds[0]}`, { isBookmarked: true }),
    await client.put('/voice/aliases', { phrase: 'nước đen', itemId }),
    await client.put('/tax/outside-revenues/2027-Q1', { revenueVnd: 5_000_000 }),
    await client.post('/tax/service-requests', { id: randomUUID(), type: taxServiceTypes[0], period: '2027-Q1' }),
  ].forEach(getSuccessBody);
  return owner;
}
